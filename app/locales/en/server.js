export default {
  warnings: {
    restored: {
      title: 'The server was restored from a backup',
      advice: 'Whatever was done after {{moment}} may be missing. See what to check.',
    },
    disk_filling: {
      title: 'The server’s disk has {{gigabytes}} GB left',
      advice: 'Ask whoever runs the server for more space. On a full disk, punches wait on the phones.',
    },
    certificate_expiring: {
      title: 'The server’s certificate expires on {{day}}',
      advice: 'Ask whoever runs the server to renew it. After that day no phone can connect.',
    },
    certificate_expired: {
      title: 'The server’s certificate expired on {{day}}',
      advice: 'Phones cannot connect until whoever runs the server renews it.',
    },
    no_backup: {
      title: 'No backup is on record',
      advice:
        'A lost disk would take every record with it. Ask whoever runs the server to run “hris backup” daily.',
    },
    backup_old: {
      title: 'The last backup is from {{day}}',
      advice: 'Ask whoever runs the server to run “hris backup” daily.',
    },
    files_damaged: {
      title_one: 'A stored file is missing or damaged',
      title_other: '{{count}} stored files are missing or damaged',
      advice:
        'The backup of {{day}} found this. Ask whoever runs the server to check its disk, and to keep older backups.',
    },
    proxy_not_trusted: {
      title: 'The server takes everyone for one caller',
      advice:
        'One person could block everyone’s sign-in. Ask whoever runs the server to set HRIS_TRUST_PROXY.',
    },
  },
  restore: {
    title: 'After the restore',
    gap: 'Missing: {{from}} to {{to}}',
    gapWhy: 'The records are as they were when the backup was made. Do again whatever was done in between.',
    administrators: 'First, the administrators',
    administratorsWhy: 'These can sign in now. Deactivate anyone who was removed in that time.',
    rest: 'Then the rest',
    staff: {
      title: 'Employees',
      advice:
        'Deactivate leavers and add newcomers again. Everyone must sign in again, with the password that they had then or a new code.',
    },
    sites: {
      title: 'Site codes',
      advice: 'A code that was rotated works again. Rotate it until its version is that of the posted sheet.',
    },
    punches: {
      title: 'Punches',
      advice:
        'As people sign in, their phones send the last week’s lost punches again, for you to accept. Repeat your own entries and decisions.',
    },
    faces: {
      title: 'Faces',
      advice: 'Approve them again. Anyone who enrolled in that time must enrol again.',
    },
    requests: {
      title: 'Requests',
      advice: 'Ask people to file them again, and supervisors to decide them again.',
    },
    slips: {
      title: 'Slips',
      advice: 'Publish them again. One that was withdrawn in that time can be read again.',
    },
    finish: 'I have checked these',
    confirm: {
      title: 'Finish the check?',
      message: 'This list leaves your Home. The gap stays in the audit trail.',
      yes: 'Finish',
    },
    done: 'Nothing left to check',
    doneWhy: 'Other administrators see the list until they have checked it too.',
    back: 'Back to Home',
  },
};
