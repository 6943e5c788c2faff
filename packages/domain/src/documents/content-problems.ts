import { parsePercent } from '../input/parse-number';
import { compareDecimals } from '../money/decimal';
import { calculateTotals, isPricedLine } from '../money/totals';
import type { DocumentContent } from '../records/document';
import { createProblem, type Problem } from '../result';
import { isBlankLine } from './lines';

function listDiscountProblems({ docDiscountPct, lines }: DocumentContent): Problem[] {
  const discounts = new Set([docDiscountPct, ...lines.map((line) => line.discountPct)]);
  return [...discounts].map(parsePercent).flatMap((result) => (result.ok ? [] : result.problems));
}

export function listDateProblems(content: DocumentContent): Problem[] {
  const { date, dueDate, workStartDate, workEndDate } = content;
  const problems: Problem[] = [];
  if (dueDate !== null && dueDate < date) {
    problems.push(createProblem('dueBeforeDate', { field: 'dueDate' }));
  }
  if (workStartDate !== null && workEndDate !== null && workEndDate < workStartDate) {
    problems.push(createProblem('endBeforeStart', { field: 'workEndDate' }));
  }
  return problems;
}

/** Lists everything in `content` that prevents issuing or signing it. */
export function listContentProblems(content: DocumentContent): Problem[] {
  const problems: Problem[] = [];
  if (content.customerId === null) {
    problems.push(createProblem('documentCustomerRequired', { field: 'customerId' }));
  }
  if (!content.lines.some((line) => isPricedLine(line) && !isBlankLine(line))) {
    problems.push(createProblem('documentLineRequired', { field: 'lines' }));
  }
  if (compareDecimals(calculateTotals(content).total, '0') < 0) {
    problems.push(createProblem('negativeTotal', { field: 'lines' }));
  }
  return [...problems, ...listDateProblems(content), ...listDiscountProblems(content)];
}
