export const oilCheck = {
  name: 'Oil overheating check',
  steps: [
    {
      id: 'lockout',
      type: 'instruction',
      label: 'Stop the feed and lock out',
      description:
        'Turn the main switch to 0, fit your own padlock and wait until the accumulator shows 0 bar.',
    },
    {
      id: 'cooler',
      type: 'checklist',
      label: 'Inspect the cooler',
      items: [
        'Spin the fan by hand',
        'Blow out the fins',
        'Look for oil on the hoses',
        'Check the oil level',
      ],
    },
    {
      id: 'drop',
      type: 'numeric',
      label: 'Measure the pressure drop across the filter',
      description: 'Read the peak pointer of the gauge on the filter head.',
      unit: 'bar',
      min: 0,
      max: 10,
    },
    { id: 'filter', type: 'photo', label: 'Photograph the filter gauge' },
    {
      id: 'cause',
      type: 'choice',
      label: 'What was the cause?',
      options: ['Clogged filter', 'Dirty cooler', 'Fan failure', 'Low oil level', 'Not found'],
    },
  ],
};

export const dailyInspection = {
  name: 'Daily inspection',
  steps: [
    {
      id: 'safety',
      type: 'checklist',
      label: 'Test the safety devices',
      items: ['The light curtain stops the ram', 'Both emergency stops work', 'All guards are closed'],
    },
    { id: 'air', type: 'numeric', label: 'Read the air pressure', unit: 'bar', min: 6, max: 7.5 },
    {
      id: 'release',
      type: 'choice',
      label: 'Is the machine fit to run?',
      options: ['Yes', 'Yes, with a remark', 'No, supervisor informed'],
    },
  ],
};

export const dieChange = {
  name: 'Die change',
  steps: [
    { id: 'block', type: 'instruction', label: 'Lock out and insert the ram block' },
    {
      id: 'mount',
      type: 'checklist',
      label: 'Mount the new die',
      items: ['The bolster is clean', 'The die number matches the order', 'The sensors are plugged in'],
    },
    { id: 'torque', type: 'numeric', label: 'Tighten the clamps', unit: 'Nm', min: 380, max: 420 },
    {
      id: 'hole',
      type: 'numeric',
      label: 'Measure the hole spacing of the first part',
      unit: 'mm',
      min: 63.9,
      max: 64.1,
    },
    { id: 'part', type: 'photo', label: 'Photograph the first part' },
  ],
};

export const beltTracking = {
  name: 'Belt tracking',
  steps: [
    { id: 'lockout', type: 'instruction', label: 'Empty the belt and lock out' },
    {
      id: 'offset',
      type: 'numeric',
      label: 'Measure the offset at the tail pulley',
      description: 'Left of center is negative.',
      unit: 'mm',
      min: -5,
      max: 5,
    },
    { id: 'edges', type: 'photo', label: 'Photograph both belt edges' },
  ],
};

export const boothFilterChange = {
  name: 'Booth filter change',
  steps: [
    {
      id: 'prepare',
      type: 'checklist',
      label: 'Prepare the booth',
      items: ['The booth has purged for 10 minutes', 'Respirator and gloves are on'],
    },
    {
      id: 'airflow',
      type: 'numeric',
      label: 'Measure the downdraft with the new filters',
      unit: 'm/s',
      min: 0.25,
      max: 0.5,
    },
  ],
};
