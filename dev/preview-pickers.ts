import { PreviewDatePicker } from '@/dev/preview-date-picker';
import { PreviewTimePicker } from '@/dev/preview-time-picker';
import type { Pickers } from '@/lib/services/pickers';

/** The system pickers render nothing in a browser. */
export const previewPickers: Pickers = {
  DatePicker: PreviewDatePicker,
  TimePicker: PreviewTimePicker,
};
