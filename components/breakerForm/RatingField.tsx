import type { ReactElement } from 'react';
import type { Breaker, Voltage } from '@/services/panel/panelSchema';
import { formatWatts } from '@/services/text/formatting';
import { Callout } from '../common/Callout';
import { Section } from '../common/Section';
import { Grid } from '../forms/Grid';
import { Option } from '../forms/Option';

type Rating = Breaker['rating'];

interface RatingFieldProps {
  title: string;
  choices: readonly Rating[];
  /** When given, each choice also shows its capacity in watts. */
  voltage?: Voltage;
  rating: Rating;
  savedRating?: Rating;
  onChange: (patch: { rating: Rating }) => void;
}

export function RatingField({
  title,
  choices,
  voltage,
  rating,
  savedRating,
  onChange,
}: RatingFieldProps): ReactElement {
  const isRaised = savedRating !== undefined && rating > savedRating && choices.includes(rating);
  return (
    <Section title={title}>
      <Grid columnCount={voltage ? 3 : 4}>
        {choices.map((choice) => (
          <Option
            key={choice}
            title={`${choice} A`}
            description={voltage && formatWatts(choice * voltage)}
            isSelected={choice === rating}
            onSelect={() => onChange({ rating: choice })}
          />
        ))}
      </Grid>
      {isRaised && (
        <Callout
          tone="red"
          title="A bigger breaker is not a fix"
          message={`The wire must be sized for ${rating} A, or it can overheat and start a fire. That is an electrician’s job. Change this only to match the number on your real breaker.`}
        />
      )}
    </Section>
  );
}
