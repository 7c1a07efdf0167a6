import { BasketMark } from '@/components/art/Illustration';
import { Hero, Inline, Stack, Text } from '@/components/ui';
import { space } from '@/constants/scales';

export function BasketBanner({ title, detail }: { title: string; detail: string }) {
  return (
    <Hero style={{ padding: space.md }}>
      <Inline gap="gap">
        <BasketMark size={68} />
        <Stack grow gap="xxs">
          <Text variant="heading" color="onBrand">
            {title}
          </Text>
          <Text variant="small" color="onBrand">
            {detail}
          </Text>
        </Stack>
      </Inline>
    </Hero>
  );
}
