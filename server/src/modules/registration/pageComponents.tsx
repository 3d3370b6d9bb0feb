import type { VNode } from 'preact';
import { formatExamDetails, type ExamDescription } from '../exams/examDescription.js';

interface ControlAttributes {
  id: string;
  name: string;
  required: boolean;
  autofocus: boolean;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface FormFieldProps {
  name: string;
  label: string;
  hint: string;
  error: string | undefined;
  children(attributes: ControlAttributes): VNode;
}

/** The browser focuses the first field that has an error, which scrolls it into view. */
export function FormField({ name, label, hint, error, children }: FormFieldProps): VNode {
  const hasError = error !== undefined;
  const messageId = `${name}-message`;
  return (
    <div>
      <label for={name}>{label}</label>
      {children({
        id: name,
        name,
        required: true,
        autofocus: hasError,
        'aria-invalid': hasError,
        'aria-describedby': messageId,
      })}
      <p id={messageId} class={hasError ? 'error' : 'hint'}>
        {error ?? hint}
      </p>
    </div>
  );
}

export function ExamDetails({ description }: { description: ExamDescription }): VNode {
  return (
    <dl>
      {formatExamDetails(description).map(({ label, value }) => (
        <>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </>
      ))}
    </dl>
  );
}
