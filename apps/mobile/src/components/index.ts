export { useAnnouncement } from './basics/accessibility';
export { Avatar } from './basics/Avatar';
export { Badge, CountBadge } from './basics/Badge';
export { Icon } from './basics/Icon';
export type { IconName } from './basics/icons';
export { IconTile, StepNumber } from './basics/IconTile';
export { SealMark } from './basics/SealMark';
export { Strong, Text } from './basics/Text';
export { useScaledWidth } from './basics/use-scaled-width';

export { Button, type ButtonProps, ButtonRow } from './controls/Button';
export { type ChipOption, Chips } from './controls/Chips';
export { CheckboxRow, ChoiceMark, RadioRow } from './controls/ChoiceRow';
export { IconButton } from './controls/IconButton';
export { LinkButton } from './controls/LinkButton';
export { Stepper } from './controls/Stepper';
export { SwitchRow } from './controls/SwitchRow';
export { Touchable } from './controls/Touchable';

export { Countdown } from './data/Countdown';
export { CodeTiles, HashBlock, HashRow } from './data/HashText';
export { ProgressBar, StepBar } from './data/ProgressBar';
export { QrCode } from './data/QrCode';
export { StatTiles } from './data/StatTiles';
export { Timeline, TimelineItem, type TimelineStep } from './data/Timeline';
export { useNow } from './data/use-now';
export { VerdictCard } from './data/VerdictCard';

export { BallotBoxIllustration } from './feedback/BallotBoxIllustration';
export { Banner } from './feedback/Banner';
export { EmptyState } from './feedback/EmptyState';
export { ErrorBoundary } from './feedback/ErrorBoundary';
export { ErrorBanner, ErrorState } from './feedback/ErrorState';
export { OverlayProvider, useConfirm, useToast } from './feedback/OverlayProvider';
export { QueryState } from './feedback/QueryState';
export { Sheet } from './feedback/Sheet';
export { useOutcomeToast } from './feedback/use-outcome-toast';
export { Skeleton, Spinner } from './feedback/Skeleton';

export { sanitiseCodeInput } from './forms/code-input';
export { CodeField } from './forms/CodeField';
export { FormTextField } from './forms/FormTextField';
export { PickerField } from './forms/PickerField';
export { matchesSearch } from './forms/search';
export { SelectField, type SelectOption, SelectSheet } from './forms/SelectSheet';
export { FormError, useServerErrors } from './forms/server-errors';
export { SearchField, TextField, type TextFieldProps } from './forms/TextField';
export { useLeaveConfirmation } from './forms/use-leave-confirmation';

export { Card, Divider, Inset, RowGroup } from './layout/Card';
export { List } from './layout/List';
export { ListRow, type ListRowProps } from './layout/ListRow';
export { Note } from './layout/Note';
export { PagedList } from './layout/PagedList';
export { Screen, type ScreenLayoutProps } from './layout/Screen';
export { Hero } from './layout/ScreenHeader';
export { Section } from './layout/Section';
export { Row, Stack } from './layout/Stack';
export { TabBar } from './layout/TabBar';
