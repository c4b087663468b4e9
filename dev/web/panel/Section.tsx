import type {FC, ReactNode} from 'react';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export const Section: FC<SectionProps> = ({title, children}) => (
  <section>
    <h3>{title}</h3>
    {children}
  </section>
);
