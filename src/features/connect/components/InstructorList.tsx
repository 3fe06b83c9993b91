import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { GUTTER } from '../../../theme/layout';
import { Avatar, combineResources, ResourceList } from '../../members';
import { useInstructors, useSubjects } from '../queries/instructors';

export function InstructorList({ tabs }: { tabs: ReactNode }): ReactNode {
  const { t } = useTranslation('connect');
  const navigation = useAppNavigation();
  const [subject, setSubject] = useState('');
  const subjects = useSubjects();
  const instructors = combineResources(useInstructors(subject), subjects);
  const subjectNames = subjects.value?.items.map(({ name }) => name) ?? [];

  return (
    <ResourceList
      resource={instructors}
      header={
        <>
          {tabs}
          {(subjectNames.length > 0 || subject !== '') && (
            <View
              role="radiogroup"
              aria-label={t('instructors.subject')}
              style={styles.filter}
            >
              <ChipRow>
                {['', ...subjectNames].map(name => (
                  <Chip
                    key={name}
                    label={name || t('instructors.allSubjects')}
                    isSelected={name === subject}
                    onPress={() => setSubject(name)}
                  />
                ))}
              </ChipRow>
            </View>
          )}
        </>
      }
      renderItem={instructor => (
        <ListRow
          hasChevron
          title={instructor.nickname}
          subtitle={instructor.subjects.join(' · ')}
          startContent={<Avatar member={instructor} />}
          onPress={() =>
            navigation.navigate('ConnectInstructor', {
              instructorId: instructor.id,
            })
          }
        />
      )}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t('empty.instructors.title')}
          description={t('empty.instructors.description')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: GUTTER } });
