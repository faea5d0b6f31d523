export { formatCsvHeader, formatCsvSession } from './export-history';
