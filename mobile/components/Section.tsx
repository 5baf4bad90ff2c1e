import type { ComponentProps, ReactNode } from "react";
import { SectionTitle } from "./SectionTitle";
import { Column } from "./Stack";

type Props = ComponentProps<typeof SectionTitle> & { children: ReactNode };

export function Section({ style, children, ...heading }: Props) {
  return (
    <Column gap="small" style={style}>
      <SectionTitle {...heading} />
      {children}
    </Column>
  );
}
