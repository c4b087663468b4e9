import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {matching} from '../../../domain/search';
import {
  AppIcon,
  Button,
  Card,
  CardHeading,
  EmptyState,
  ListRow,
  Screen,
  SearchField,
} from '../../components';
import {space} from '../../utils';
import {FAQ, type FaqTopic} from './faq';
import {FaqRow} from './FaqRow';

interface SupportViewProps {
  version: string;
  onContact: () => void;
}

const topicsFor = (query: string): FaqTopic[] =>
  FAQ.map(topic => ({
    ...topic,
    entries: matching(
      topic.entries.map(entry => ({
        ...entry,
        name: `${entry.question} ${entry.answer}`,
      })),
      query,
    ),
  })).filter(({entries}) => entries.length > 0);

export const SupportView: FC<SupportViewProps> = ({version, onContact}) => {
  const [query, setQuery] = useState('');
  const topics = topicsFor(query);

  return (
    <Screen title="Support">
      <Card>
        <SearchField
          label="Search the answers"
          value={query}
          onChangeText={setQuery}
        />
        {topics.length > 0 ? (
          <ListRow
            icon="email-outline"
            title="Contact us"
            detail="We reply by e-mail"
            onPress={onContact}
          />
        ) : (
          <EmptyState
            icon="magnify"
            title="No answer matches"
            message="Try fewer words, or send us your question.">
            <Button
              icon="email-outline"
              label="Contact us"
              onPress={onContact}
            />
          </EmptyState>
        )}
      </Card>
      {topics.map(({title, icon, entries}) => (
        <Card key={title}>
          <CardHeading {...{title, icon}} />
          <View style={styles.entries}>
            {entries.map(entry => (
              <FaqRow key={entry.question} {...entry} />
            ))}
          </View>
        </Card>
      ))}
      <Card>
        <CardHeading
          title="Lapbeam"
          detail={`Version ${version}`}
          leading={<AppIcon size={44} />}
        />
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  entries: {gap: space.xs},
});
