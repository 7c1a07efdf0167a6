import { addListener } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { RootState } from './reducer';
import type { AppDispatch, AppStore } from './types';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Dispatch it to react to actions or changes of state. The result stops the listener. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch>();
