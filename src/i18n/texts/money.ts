export const money = {
  echo: ['{{digits}} · {{korean}} 원', '{{digits}} · {{english}} won'],
} as const;
