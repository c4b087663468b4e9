import type {FC} from 'react';
import {Card, CardHeading, Link, ListRow, PagedRows} from '../../components';
import type {CodePageOption} from '../../services/import';

interface CodePageCardProps {
  options: readonly CodePageOption[];
  codePage: string | undefined;
  onChange: (codePage: string | undefined) => void;
}

const INITIAL_OPTION_COUNT = 4;

/** Asks for the code page of a file that is not Unicode. */
export const CodePageCard: FC<CodePageCardProps> = ({
  options,
  codePage,
  onChange,
}) => {
  const selected = options.find(option => option.codePage === codePage);
  return selected ? (
    <Card>
      <CardHeading title="Alphabet" detail={selected.label}>
        <Link
          label="Change"
          aria-label="Change alphabet"
          onPress={() => onChange(undefined)}
        />
      </CardHeading>
    </Card>
  ) : (
    <Card>
      <CardHeading
        title="Which alphabet are the names in?"
        detail="This file does not say. Choose one, then check the names before you import them."
      />
      <PagedRows items={options} first={INITIAL_OPTION_COUNT}>
        {option => (
          <ListRow
            key={option.codePage}
            title={option.label}
            onPress={() => onChange(option.codePage)}
          />
        )}
      </PagedRows>
    </Card>
  );
};
