import {
  importFieldSchema,
  type ColumnMapping,
  type ImportField,
  type ImportReport,
} from '@lca/contract/collection-imports';
import { formatCents } from '@lca/contract/money';
import { formatCardDetails } from '@lca/contract/price-guide';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureRow } from '../../ui/amount-row';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { formatCount, joinFacts } from '../../ui/format';
import { Column, Panel, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SelectField } from '../../ui/select-field';
import { ErrorText, Heading, Text } from '../../ui/text';

const COLLAPSED_PROBLEM_COUNT = 3;
const ESSENTIAL_FIELDS: ImportField[] = ['name', 'quantity', 'grade', 'cost'];
const FIELD_LABELS: Record<ImportField, string> = {
  name: 'Card name',
  quantity: 'Quantity',
  set: 'Set',
  year: 'Year',
  number: 'Number',
  finish: 'Finish',
  grade: 'Grade',
  grader: 'Grading company',
  condition: 'Condition',
  language: 'Language',
  cost: 'What you paid, each',
  currency: 'Currency',
  notes: 'Notes',
  cardId: 'Guide card ID',
  addedAt: 'Time added',
};

function RowCounts({ report }: { report: ImportReport }): ReactNode {
  const counts = {
    'Linked to the price guide': report.linkedRowCount,
    'Manual, with no estimate': report.manualRowCount,
    Skipped: report.skippedRowCount,
  };
  return (
    <Panel gap={8}>
      <Heading>{`${formatCount(report.totalQuantity, 'card')} in ${formatCount(report.rowCount, 'row')}`}</Heading>
      {Object.entries(counts).map(([label, count]) => (
        <FigureRow key={label} label={label} value={formatCount(count, 'row')} />
      ))}
    </Panel>
  );
}

function Problems({ report: { problems, problemCount } }: { report: ImportReport }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleProblems = isExpanded ? problems : problems.slice(0, COLLAPSED_PROBLEM_COUNT);
  if (problemCount === 0) return null;
  return (
    <Column gap={8}>
      <Heading>{`${formatCount(problemCount, 'thing')} to check`}</Heading>
      {visibleProblems.map(({ rowNumber, message, isSkipped }) => (
        <Text key={`${rowNumber}:${message}`} variant="caption" color={isSkipped ? 'red' : 'gold'}>
          {`Row ${rowNumber}${isSkipped ? ' is skipped' : ''}: ${message}`}
        </Text>
      ))}
      {visibleProblems.length < problems.length && (
        <Button
          isCompact
          variant="plain"
          label={problems.length < problemCount ? `Show the first ${problems.length}` : 'Show all'}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

interface ImportPreviewProps {
  report: ImportReport;
  onChangeMapping: (mapping: ColumnMapping) => void;
}

function MappingFields({ report: { headers, mapping }, onChangeMapping }: ImportPreviewProps): ReactNode {
  const [showsAllFields, setShowsAllFields] = useState(false);
  const fields = importFieldSchema.options.filter(
    (field) => showsAllFields || field in mapping || ESSENTIAL_FIELDS.includes(field),
  );
  const options = [
    { value: undefined, label: 'Not imported' },
    ...headers.map((header, index) => ({ value: index, label: `${index + 1}. ${header}` })),
  ];
  return (
    <Column gap={8}>
      <Heading>Columns</Heading>
      <Row wrap gap={8} align="flex-end">
        {fields.map((field) => (
          <View key={field} style={styles.mappingField}>
            <SelectField
              label={FIELD_LABELS[field]}
              options={options}
              value={mapping[field]}
              onChange={(columnIndex) => onChangeMapping({ ...mapping, [field]: columnIndex })}
            />
          </View>
        ))}
      </Row>
      {!showsAllFields && (
        <Button isCompact variant="plain" label="More fields" onPress={() => setShowsAllFields(true)} />
      )}
    </Column>
  );
}

function SampleRows({ report }: { report: ImportReport }): ReactNode {
  return (
    <Column>
      <Heading>How rows will look</Heading>
      {report.sampleRows.map(({ rowNumber, name, card, grade, quantity, costCents }) => (
        <ListRow
          key={rowNumber}
          title={name}
          subtitle={joinFacts([
            card && formatCardDetails(card),
            grade,
            `×${quantity}`,
            costCents !== null && `Paid ${formatCents(costCents)}`,
          ])}
          value={card ? <Badge label="Linked" color="green" /> : <Badge label="Manual" />}
        />
      ))}
    </Column>
  );
}

export function ImportPreview({ report, onChangeMapping }: ImportPreviewProps): ReactNode {
  return (
    <>
      {report.refusal ? (
        <ErrorText message={report.refusal} />
      ) : (
        <>
          <RowCounts report={report} />
          <Problems report={report} />
        </>
      )}
      {report.headers.length > 0 && <MappingFields report={report} onChangeMapping={onChangeMapping} />}
      {!report.refusal && <SampleRows report={report} />}
    </>
  );
}

const styles = StyleSheet.create({ mappingField: { flexGrow: 1, flexBasis: '45%' } });
