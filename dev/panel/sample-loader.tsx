import { useState, useTransition, type ReactElement } from 'react';
import type { PreviewControls } from '../browser/preview-controls';
import type { SampleName } from '../sample/samples';

const SAMPLES = [
  ['twelve-weeks', 'Twelve weeks'],
  ['ten-years', 'Ten years'],
] as const;

export function SampleLoader({ controls }: { controls: PreviewControls }): ReactElement {
  const [chosen, setChosen] = useState<SampleName | null>(null);
  const [outcome, setOutcome] = useState('');
  const [isLoading, startLoading] = useTransition();

  function load(sample: SampleName): void {
    setChosen(null);
    setOutcome('Loading…');
    startLoading(() =>
      controls.loadSample(sample).then(
        () => setOutcome('Loaded.'),
        (error: Error) => setOutcome(`Not loaded: ${error.message}`),
      ),
    );
  }

  return (
    <>
      {chosen ? (
        <div className="buttons">
          <button className="accent" onClick={({ detail: clicks }) => clicks < 2 && load(chosen)}>
            Replace
          </button>
          <button autoFocus onClick={() => setChosen(null)}>
            Cancel
          </button>
        </div>
      ) : (
        <div className="buttons">
          {SAMPLES.map(([sample, label]) => (
            <button key={sample} disabled={isLoading} onClick={() => setChosen(sample)}>
              {label}
            </button>
          ))}
        </div>
      )}
      <p role="status">{chosen ? 'This replaces what you have logged here.' : outcome}</p>
    </>
  );
}
