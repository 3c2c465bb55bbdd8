import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { space } from '../../styles/theme';
import { Card, Divider, Loaded } from '../ui';
import { Decisions } from './Decisions';
import { NextDateCard, NextDateLine } from './NextDate';

function NextDates({ dates: [first, ...later], now }) {
  if (!first) return null;
  return (
    <>
      <NextDateCard key={first.id} date={first} now={now} />
      {later.length > 0 && (
        <Card flush>
          {later.map((date, index) => (
            <Fragment key={date.id}>
              {index > 0 && <Divider />}
              <View style={styles.line}>
                <NextDateLine date={date} now={now} />
              </View>
            </Fragment>
          ))}
        </Card>
      )}
    </>
  );
}

/** The top of the dashboard: the next dates, and then whatever needs a decision. */
export function Agenda({ groupId, query }) {
  const now = useNow();
  return (
    <Loaded query={query}>
      {(dashboard) => (
        <>
          <NextDates dates={dashboard.dates} now={now} />
          <Decisions groupId={groupId} dashboard={dashboard} now={now} />
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: space.xs } });
