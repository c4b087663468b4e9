import type {FC} from 'react';
import {Card, CardHeading, Link, ListRow, PagedRows} from '../../components';
import type {CodePageOption} from '../../services/import';

interface SpellingCardProps {
  options: readonly CodePageOption[];
  codePage: string | undefined;
  onChange: (codePage: string | undefined) => void;
}

const INITIAL_OPTION_COUNT = 4;

/** Asks for the code page of a file that is not Unicode, by showing its names in each. */
export const SpellingCard: FC<SpellingCardProps> = ({
  options,
  codePage,
  onChange,
}) => {
  const selected = options.find(option => option.codePage === codePage);
  return selected ? (
    <Card>
      <CardHeading title="Spelling" detail={selected.label}>
        <Link
          label="Change"
          aria-label="Change spelling"
          onPress={() => onChange(undefined)}
        />
      </CardHeading>
    </Card>
  ) : (
    <Card>
      <CardHeading
        title="Which spelling is right?"
        detail="This file does not say which alphabet it uses. If none is right, save it as “CSV UTF-8” and choose it again."
      />
      <PagedRows items={options} first={INITIAL_OPTION_COUNT}>
        {option => (
          <ListRow
            key={option.codePage}
            title={option.sample}
            detail={option.label}
            onPress={() => onChange(option.codePage)}
          />
        )}
      </PagedRows>
    </Card>
  );
};
