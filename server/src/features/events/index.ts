export { registerEvents } from './register';
export { findReportableEvent, setEventHidden } from './service';
