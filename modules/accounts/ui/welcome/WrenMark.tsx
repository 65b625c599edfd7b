import { Image } from 'expo-image';

export function WrenMark({ size }: { size: number }) {
  return (
    <Image
      accessibilityLabel=""
      source={require('@/assets/wren.svg')}
      style={{ width: size, height: size }}
    />
  );
}
