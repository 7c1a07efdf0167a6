import * as Haptics from 'expo-haptics';

const withoutAMotor = () => undefined;

export const haptics = {
  tap: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(withoutAMotor),
  success: () =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(withoutAMotor),
};
