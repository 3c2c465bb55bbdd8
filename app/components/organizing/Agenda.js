import { Fragment } from 'react';
import { useNow } from '../../hooks/useNow';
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
              <NextDateLine date={date} now={now} />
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
