/** Korea's numbers, whatever the phone's locale. */
export const EMERGENCY_NUMBER = "119";
export const SUICIDE_PREVENTION_NUMBER = "109";
export const YOUTH_HELP_NUMBER = "1388";
