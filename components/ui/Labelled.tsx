import type { ReactNode } from "react";
import { color } from "../../src/ui/tokens";
import { Stack } from "./layout";
import { Text } from "./Text";

export function Labelled({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text variant="label" color={color.muted}>
        {label}
      </Text>
      {children}
    </Stack>
  );
}
