import { Chip, Inline, Notice } from '@/components/ui';
import type { Tone } from '@/constants/theme';

interface SuggestionProps {
  message: string;
  action: string;
  tone?: Tone;
  onAccept: () => void;
}

/** Something that the app could do but will not do unasked. */
export function Suggestion({ message, action, tone = 'warning', onAccept }: SuggestionProps) {
  return (
    <Notice tone={tone} message={message}>
      <Inline>
        <Chip text={action} onPress={onAccept} />
      </Inline>
    </Notice>
  );
}
