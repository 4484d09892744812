export const help = {
  title: 'Help now',
  subtitle: 'Free calls. No internet needed.',
  call: 'Call {{number}}, {{name}}',
  helplines: {
    emergency: { name: 'Emergency', detail: 'Police, ambulance and fire' },
    women: { name: 'Women’s helpline', detail: 'Violence or harassment, at home or outside' },
    children: { name: 'Child helpline', detail: 'A child in danger or in need of care' },
    mentalHealth: {
      name: 'Mental health',
      detail: 'Talk to a Tele MANAS counsellor, day or night',
    },
    cyberFraud: { name: 'Cyber fraud', detail: 'Money lost online. Call at once.' },
    legalAid: { name: 'Free legal aid', detail: 'National Legal Services Authority (NALSA)' },
  },
  allHelplines: 'All helplines',
  selfHarmTitle: 'You are not alone',
  selfHarmMessage: 'Please talk to a counsellor now, or tell someone you trust. The call is free.',
  legalAidTitle: 'Who gets a free advocate',
  legalAidIntroduction:
    'If you have a case to file or defend, you qualify if you are any one of these:',
  criteria: {
    womanOrChild: 'A woman or a child',
    scheduledCasteOrTribe: 'A member of a Scheduled Caste or Scheduled Tribe',
    disability: 'A person with a disability',
    custody: 'In custody, including a protective home, a juvenile home or a psychiatric hospital',
    workman: 'An industrial worker',
    trafficking: 'A victim of trafficking or forced labour',
    disaster:
      'In need after a disaster, ethnic violence, a caste atrocity, a flood, a drought or an earthquake',
    income: 'Earning less than your state’s limit (the Supreme Court has its own)',
  },
  legalAidAction:
    'Call 15100 or visit the legal services authority at your district court. They will tell you the income limit and check that you have a case.',
  legalAidSource:
    'A summary of sections 12 and 13 of the Legal Services Authorities Act, 1987, not the official text.',
};
