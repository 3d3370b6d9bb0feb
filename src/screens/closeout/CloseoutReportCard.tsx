import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import Row from '../../components/Row';
import type { CloseoutReport } from '../../hooks/queries/useCloseoutReports';
import { useTimeZoneLabel } from '../../hooks/useTimeZoneLabel';
import { getServerTime } from '../../store/clockStore';
import { joinWithDots } from '../../utils/text';
import { formatClockTime, formatExamDate, formatExamDateTime } from '../../utils/time';

interface CloseoutReportCardProps {
  title: string;
  report: CloseoutReport;
  timeZone: string;
}

interface ReportTimeProps {
  label: string;
  instant: string;
  timeZone: string;
}

function ReportTime({ label, instant, timeZone }: ReportTimeProps): ReactElement {
  const timeZoneLabel = useTimeZoneLabel(timeZone);

  return (
    <Column accessible flex={1}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="title">{formatClockTime(instant, timeZone)}</AppText>
      <AppText variant="small" color="textSecondary">
        {joinWithDots(formatExamDate(instant, timeZone, getServerTime()), timeZoneLabel)}
      </AppText>
    </Column>
  );
}

function ReportText({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Column>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable>{text}</AppText>
    </Column>
  );
}

export default function CloseoutReportCard({
  title,
  report,
  timeZone,
}: CloseoutReportCardProps): ReactElement {
  const { t } = useTranslation();
  const incidentSummary = report.incidentNotes || t('closeout.report.seeNotes');
  const signedTime = formatExamDateTime(report.submittedAt, timeZone, getServerTime());

  return (
    <Card>
      <Row justify="space-between" canWrap>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {report.isPending ? (
          <Badge label={t('closeout.pending')} tone="warning" />
        ) : (
          <Badge label={t('closeout.submitted')} tone="success" icon={Check} />
        )}
      </Row>
      <Row align="flex-start">
        <ReportTime
          label={t('closeout.started')}
          instant={report.actualStart}
          timeZone={timeZone}
        />
        <ReportTime label={t('closeout.ended')} instant={report.actualEnd} timeZone={timeZone} />
      </Row>
      <Divider />
      <ReportText
        label={t('closeout.irregularities')}
        text={report.irregularities || t('closeout.report.none')}
      />
      <ReportText
        label={t('closeout.report.incidents')}
        text={report.incident ? incidentSummary : t('closeout.report.none')}
      />
      <Divider />
      <Row gap="md">
        <Avatar name={report.submittedByName} />
        <Column flex={1}>
          <AppText variant="bodyStrong">{report.submittedByName}</AppText>
          <AppText variant="small" color="textSecondary">
            {t('closeout.report.signedAt', { time: signedTime })}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
