import type { Source } from '@/types/article';

/** docs/content.md says how much of each source was read. */
export const SOURCES: Source[] = [
  {
    id: 'cleveland-rsd',
    title: 'Rejection Sensitive Dysphoria (RSD)',
    authors: 'Cleveland Clinic',
    year: null,
    venue: 'Patient page',
    url: 'https://my.clevelandclinic.org/health/diseases/24099-rejection-sensitive-dysphoria-rsd',
    limits: 'A page for patients, not a study.',
  },
  {
    id: 'nest-rsd',
    title: 'Rejection Sensitivity & Rejection Sensitive Dysphoria',
    authors: 'nest.scot',
    year: null,
    venue: 'Information page',
    url: 'https://www.nest.scot/learn/topic/rejection-sensitivity-%26-rejection-sensitive-dysphoria-',
    limits: 'A short information page, not a study.',
  },
  {
    id: 'ginapp-2023',
    title:
      '“Dysregulated not deficit”: A qualitative study on symptomatology of ADHD in young adults',
    authors: 'Ginapp and others',
    year: 2023,
    venue: 'PLOS One',
    url: 'https://doi.org/10.1371/journal.pone.0292721',
    limits:
      'Group conversations with 43 people, mostly white, educated women. It can’t show how common RSD is.',
  },
  {
    id: 'rowney-smith-2026',
    title: 'The lived experience of rejection sensitivity in ADHD - a qualitative exploration',
    authors: 'Rowney-Smith and others',
    year: 2026,
    venue: 'PLOS One',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC12822938/',
    limits: 'Only five people took part. We drew on the summary of an early version of this paper.',
  },
  {
    id: 'shaw-2014',
    title: 'Emotion Dysregulation in Attention Deficit Hyperactivity Disorder',
    authors: 'Shaw and others',
    year: 2014,
    venue: 'American Journal of Psychiatry',
    url: 'https://doi.org/10.1176/appi.ajp.2013.13070966',
    limits: 'A review of other research. It isn’t about RSD.',
  },
  {
    id: 'beheshti-2020',
    title:
      'Emotion dysregulation in adults with attention deficit hyperactivity disorder: a meta-analysis',
    authors: 'Beheshti and others',
    year: 2020,
    venue: 'BMC Psychiatry',
    url: 'https://doi.org/10.1186/s12888-020-2442-7',
    limits: 'It reports group averages and links, not causes. It isn’t about RSD.',
  },
  {
    id: 'downey-1996',
    title: 'Implications of Rejection Sensitivity for Intimate Relationships',
    authors: 'Downey & Feldman',
    year: 1996,
    venue: 'Journal of Personality and Social Psychology',
    url: 'https://doi.org/10.1037/0022-3514.70.6.1327',
    limits: 'It is about rejection sensitivity in general, not ADHD or RSD.',
  },
  {
    id: 'babinski-2019',
    title:
      'Sensitivity to Peer Feedback in Young Adolescents with Symptoms of ADHD: Examination of Neurophysiological and Self-Report Measures',
    authors: 'Babinski and others',
    year: 2019,
    venue: 'Journal of Abnormal Child Psychology',
    url: 'https://doi.org/10.1007/s10802-018-0470-2',
    limits:
      'A study of young people whose mothers rated their symptoms. It shows a link, not a cause.',
  },
  {
    id: 'canu-2007',
    title: 'Rejection Sensitivity and Social Outcomes of Young Adult Men with ADHD',
    authors: 'Canu & Carlson',
    year: 2007,
    venue: 'Journal of Attention Disorders',
    url: 'https://doi.org/10.1177/1087054706288106',
    limits: 'A small questionnaire study of men only.',
  },
  {
    id: 'gao-2017',
    title:
      'Associations between rejection sensitivity and mental health outcomes: A meta-analytic review',
    authors: 'Gao and others',
    year: 2017,
    venue: 'Clinical Psychology Review',
    url: 'https://doi.org/10.1016/j.cpr.2017.08.007',
    limits: 'It shows links, not causes. ADHD wasn’t among the things it looked at.',
  },
  {
    id: 'eisenberger-2003',
    title: 'Does rejection hurt? An fMRI study of social exclusion',
    authors: 'Eisenberger and others',
    year: 2003,
    venue: 'Science',
    url: 'https://doi.org/10.1126/science.1089134',
    limits: 'The idea that rejection uses the same brain circuits as physical pain is disputed.',
  },
  {
    id: 'woo-2014',
    title: 'Separate neural representations for physical pain and social rejection',
    authors: 'Woo and others',
    year: 2014,
    venue: 'Nature Communications',
    url: 'https://doi.org/10.1038/ncomms6380',
    limits:
      'It questions how rejection works in the brain, not whether it hurts. It didn’t look at ADHD.',
  },
  {
    id: 'hartgerink-2015',
    title: 'The Ordinal Effects of Ostracism: A Meta-Analysis of 120 Cyberball Studies',
    authors: 'Hartgerink and others',
    year: 2015,
    venue: 'PLOS One',
    url: 'https://doi.org/10.1371/journal.pone.0127002',
    limits: 'Every study used a game in a lab. It doesn’t show how fast the hurt fades.',
  },
  {
    id: 'lieberman-2007',
    title:
      'Putting Feelings Into Words: Affect Labeling Disrupts Amygdala Activity in Response to Affective Stimuli',
    authors: 'Lieberman and others',
    year: 2007,
    venue: 'Psychological Science',
    url: 'https://doi.org/10.1111/j.1467-9280.2007.01916.x',
    limits:
      'A brain-scan study that used pictures. Its summary doesn’t say that people felt better.',
  },
  {
    id: 'nook-2021',
    title:
      'Emotion Naming Impedes Both Cognitive Reappraisal and Mindful Acceptance Strategies of Emotion Regulation',
    authors: 'Nook and others',
    year: 2021,
    venue: 'Affect Sci',
    url: 'https://doi.org/10.1007/s42761-021-00036-y',
    limits:
      'Lab studies with pictures and people’s own ratings. They tested naming a feeling, not naming a situation.',
  },
  {
    id: 'zaccaro-2018',
    title:
      'How Breath-Control Can Change Your Life: A Systematic Review on Psycho-Physiological Correlates of Slow Breathing',
    authors: 'Zaccaro and others',
    year: 2018,
    venue: 'Frontiers in Human Neuroscience',
    url: 'https://doi.org/10.3389/fnhum.2018.00353',
    limits: 'A review of only 15 studies, all of healthy adults.',
  },
  {
    id: 'balban-2023',
    title: 'Brief structured respiration practices enhance mood and reduce physiological arousal',
    authors: 'Balban and others',
    year: 2023,
    venue: 'Cell Reports Medicine',
    url: 'https://doi.org/10.1016/j.xcrm.2022.100895',
    limits:
      'It tested five minutes a day for a month, not a few breaths, and not Leeward’s 4-6 or 4-7-8 pace.',
  },
  {
    id: 'fincham-2023',
    title:
      'Effect of breathwork on stress and mental health: A meta-analysis of randomised-controlled trials',
    authors: 'Fincham and others',
    year: 2023,
    venue: 'Scientific Reports',
    url: 'https://doi.org/10.1038/s41598-022-27247-y',
    limits:
      'Most of the trials had a moderate risk of bias, and people rated themselves. It isn’t specific to ADHD.',
  },
  {
    id: 'heide-1983',
    title: 'Relaxation-induced anxiety: Paradoxical anxiety enhancement due to relaxation training',
    authors: 'Heide & Borkovec',
    year: 1983,
    venue: 'Journal of Consulting and Clinical Psychology',
    url: 'https://doi.org/10.1037/0022-006X.51.2.171',
    limits: 'A tiny, old study of 14 people. It didn’t test paced breathing.',
  },
  {
    id: 'halmoy-2022',
    title:
      'Dialectical behavioral therapy-based group treatment versus treatment as usual for adults with attention-deficit hyperactivity disorder: a multicenter randomized controlled trial',
    authors: 'Halmøy and others',
    year: 2022,
    venue: 'BMC Psychiatry',
    url: 'https://doi.org/10.1186/s12888-022-04356-6',
    limits:
      'It tested a group treatment in clinics, not an app. We drew its results from summaries of the paper.',
  },
  {
    id: 'neacsiu-2014',
    title:
      'Dialectical behavior therapy skills for transdiagnostic emotion dysregulation: A pilot randomized controlled trial',
    authors: 'Neacsiu and others',
    year: 2014,
    venue: 'Behaviour Research and Therapy',
    url: 'https://doi.org/10.1016/j.brat.2014.05.005',
    limits:
      'A small first trial that many people left early. It isn’t about ADHD, and two authors earn fees from DBT training.',
  },
  {
    id: 'dbtselfhelp-check-the-facts',
    title: 'Check the Facts',
    authors: 'DBT Self Help',
    year: null,
    venue: 'dbtselfhelp.com',
    url: 'https://dbtselfhelp.com/check-the-facts/',
    limits:
      'A self-help site that describes the skill. It isn’t the DBT manual or evidence that the skill works.',
  },
  {
    id: 'dbtselfhelp-tipp',
    title: 'TIPP',
    authors: 'DBT Self Help',
    year: null,
    venue: 'dbtselfhelp.com',
    url: 'https://dbtselfhelp.com/dbt-skills-list/distress-tolerance/tipp/?amp',
    limits:
      'A self-help site that describes the skills. It isn’t the DBT manual or evidence that they work.',
  },
  {
    id: 'urmc-grounding',
    title: 'Anxiety',
    authors: 'Smith',
    year: 2023,
    venue: 'University of Rochester Medical Center, BHP Blog',
    url: 'https://www.urmc.rochester.edu/behavioral-health-partners/bhp-blog/february-2023/anxiety.aspx?tagid=4736',
    limits:
      'A clinic’s blog post that describes the 5-4-3-2-1 exercise. It offers no trial evidence.',
  },
  {
    id: 'masuda-2004',
    title:
      'Cognitive defusion and self-relevant negative thoughts: examining the impact of a ninety year old technique',
    authors: 'Masuda and others',
    year: 2004,
    venue: 'Behaviour Research and Therapy',
    url: 'https://doi.org/10.1016/j.brat.2003.10.008',
    limits: 'Only eight people took part. It didn’t look at ADHD.',
  },
  {
    id: 'masuda-2009',
    title:
      'A parametric study of cognitive defusion and the believability and discomfort of negative self-relevant thoughts',
    authors: 'Masuda and others',
    year: 2009,
    venue: 'Behavior Modification',
    url: 'https://scholarworks.gsu.edu/psych_facpub/87/',
    limits: 'We couldn’t confirm how many people took part.',
  },
  {
    id: 'tyndall-2017',
    title:
      'Differential Effects of Word-Repetition Rate on Cognitive Defusion of Believability and Discomfort of Negative Self-Referential Thoughts Postintervention and at One-Month Follow-Up',
    authors: 'Tyndall and others',
    year: 2017,
    venue: 'The Psychological Record',
    url: 'https://doi.org/10.1007/s40732-017-0227-2',
    limits:
      'A small study. Its summary describes no group that skipped the exercise for comparison.',
  },
  {
    id: 'healy-2008',
    title:
      'An Experimental Test of a Cognitive Defusion Exercise: Coping With Negative and Positive Self-Statements',
    authors: 'Healy and others',
    year: 2008,
    venue: 'The Psychological Record',
    url: 'https://link.springer.com/article/10.1007/BF03395641',
    limits: 'The people in it weren’t patients. We couldn’t confirm the exact wording it tested.',
  },
  {
    id: 'lafreniere-2020',
    title:
      'Exposing Worry’s Deceit: Percentage of Untrue Worries in Generalized Anxiety Disorder Treatment',
    authors: 'LaFreniere & Newman',
    year: 2020,
    venue: 'Behavior Therapy',
    url: 'https://doi.org/10.1016/j.beth.2019.07.003',
    limits:
      'A small study of 29 students with anxiety. It didn’t look at ADHD or at fears of rejection in particular.',
  },
  {
    id: 'boothby-2018',
    title: 'The Liking Gap in Conversations: Do People Like Us More Than We Think?',
    authors: 'Boothby and others',
    year: 2018,
    venue: 'Psychological Science',
    url: 'https://doi.org/10.1177/0956797618783714',
    limits: 'It describes new acquaintances, on average. It didn’t look at ADHD.',
  },
  {
    id: 'kruger-2005',
    title: 'Egocentrism Over E-Mail: Can We Communicate as Well as We Think?',
    authors: 'Kruger and others',
    year: 2005,
    venue: 'Journal of Personality and Social Psychology',
    url: 'https://doi.org/10.1037/0022-3514.89.6.925',
    limits: 'It studied university students, email, and tones such as sarcasm and humor.',
  },
  {
    id: 'nolen-hoeksema-2008',
    title: 'Rethinking Rumination',
    authors: 'Nolen-Hoeksema and others',
    year: 2008,
    venue: 'Perspectives on Psychological Science',
    url: 'https://doi.org/10.1111/j.1745-6924.2008.00088.x',
    limits: 'A review that centers on depression, not ADHD.',
  },
  {
    id: 'pearson-2011',
    title: 'Rejection sensitivity prospectively predicts increased rumination',
    authors: 'Pearson and others',
    year: 2011,
    venue: 'Behaviour Research and Therapy',
    url: 'https://doi.org/10.1016/j.brat.2011.06.004',
    limits:
      'A small study in which people rated themselves. It isn’t about ADHD. We couldn’t confirm its list of authors.',
  },
  {
    id: 'ruscio-2015',
    title:
      'Rumination Predicts Heightened Responding to Stressful Life Events in Major Depressive Disorder and Generalized Anxiety Disorder',
    authors: 'Ruscio and others',
    year: 2015,
    venue: 'J Abnorm Psychol',
    url: 'https://doi.org/10.1037/abn0000025',
    limits:
      'It observed people with depression, anxiety or neither, so it can’t show cause. It isn’t about ADHD.',
  },
  {
    id: 'howell-2016',
    title: 'Is waiting bad for subjective health?',
    authors: 'Howell & Sweeny',
    year: 2016,
    venue: 'Journal of Behavioral Medicine',
    url: 'https://link.springer.com/article/10.1007/s10865-016-9729-7',
    limits:
      'People rated their own health, and it shows links, not causes. We couldn’t confirm its year.',
  },
  {
    id: 'sweeny-2020-interview',
    title: 'Navigating Uncertain Waiting Periods',
    authors: 'Rankin & Sweeny',
    year: 2020,
    venue: 'University of California, Riverside',
    url: 'https://gsrc.ucr.edu/blog/2020/08/26/navigating-uncertain-waiting-periods',
    limits: 'A researcher’s own summary in an interview, not a study.',
  },
  {
    id: 'bushman-2002',
    title:
      'Does Venting Anger Feed or Extinguish the Flame? Catharsis, Rumination, Distraction, Anger, and Aggressive Responding',
    authors: 'Bushman',
    year: 2002,
    venue: 'Personality and Social Psychology Bulletin',
    url: 'https://doi.org/10.1177/0146167202289002',
    limits: 'One lab study of anger. It didn’t test writing unsent messages.',
  },
  {
    id: 'kjaervik-2024',
    title:
      'A meta-analytic review of anger management activities that increase or decrease arousal: What fuels or douses rage?',
    authors: 'Kjærvik & Bushman',
    year: 2024,
    venue: 'Clinical Psychology Review',
    url: 'https://doi.org/10.1016/j.cpr.2024.102414',
    limits:
      'It is about anger, not rejection or ADHD. Results for the energetic activities varied widely.',
  },
  {
    id: 'beaton-2020',
    title:
      'Self-compassion and Perceived Criticism in Adults with Attention Deficit Hyperactivity Disorder (ADHD)',
    authors: 'Beaton and others',
    year: 2020,
    venue: 'Mindfulness',
    url: 'https://doi.org/10.1007/s12671-020-01464-w',
    limits:
      'A one-time online survey in which people reported their own diagnoses. It can’t show cause.',
  },
  {
    id: 'beaton-2022',
    title: 'The role of self-compassion in the mental health of adults with ADHD',
    authors: 'Beaton and others',
    year: 2022,
    venue: 'Journal of Clinical Psychology',
    url: 'https://doi.org/10.1002/jclp.23354',
    limits: 'It used online questionnaires and tested no treatment.',
  },
  {
    id: 'ferrari-2019',
    title: 'Self-Compassion Interventions and Psychosocial Outcomes: a Meta-Analysis of RCTs',
    authors: 'Ferrari and others',
    year: 2019,
    venue: 'Mindfulness',
    url: 'https://doi.org/10.1007/s12671-019-01134-6',
    limits: 'Trials with weak results may have gone unpublished. It isn’t specific to ADHD.',
  },
  {
    id: 'gollwitzer-2006',
    title:
      'Implementation Intentions and Goal Achievement: A Meta-Analysis of Effects and Processes',
    authors: 'Gollwitzer & Sheeran',
    year: 2006,
    venue: 'Advances in Experimental Social Psychology',
    url: 'https://doi.org/10.1016/S0065-2601(06)38002-1',
    limits: 'It covers goals of many kinds. It isn’t specific to ADHD or to distress.',
  },
  {
    id: 'toli-2016',
    title:
      'Does forming implementation intentions help people with mental health problems to achieve goals? A meta-analysis of experimental studies with clinical and analogue samples',
    authors: 'Toli and others',
    year: 2016,
    venue: 'British Journal of Clinical Psychology',
    url: 'https://doi.org/10.1111/bjc.12086',
    limits:
      'It measured reaching a goal, sometimes a lab task, not recovery. A later analysis found a smaller effect and rated the studies weak.',
  },
  {
    id: 'lally-2010',
    title: 'How are habits formed: Modelling habit formation in the real world',
    authors: 'Lally and others',
    year: 2010,
    venue: 'European Journal of Social Psychology',
    url: 'https://doi.org/10.1002/ejsp.674',
    limits:
      'It covers one missed day, not long gaps, and didn’t look at ADHD. Its model fit well for only 39 people.',
  },
  {
    id: 'stanley-2012',
    title: 'Safety Planning Intervention: A Brief Intervention to Mitigate Suicide Risk',
    authors: 'Stanley & Brown',
    year: 2012,
    venue: 'Cognitive and Behavioral Practice',
    url: 'https://doi.org/10.1016/j.cbpra.2011.01.001',
    limits: 'It describes the method for emergency care. It isn’t a trial.',
  },
  {
    id: 'stanley-2018',
    title:
      'Comparison of the Safety Planning Intervention With Follow-up vs Usual Care of Suicidal Patients Treated in the Emergency Department',
    authors: 'Stanley and others',
    year: 2018,
    venue: 'JAMA Psychiatry',
    url: 'https://doi.org/10.1001/jamapsychiatry.2018.1776',
    limits:
      'Patients weren’t assigned at random. Clinicians made the plans and called afterward, so it didn’t test a plan made alone in an app.',
  },
  {
    id: 'nuij-2021',
    title: 'Safety planning-type interventions for suicide prevention: meta-analysis',
    authors: 'Nuij and others',
    year: 2021,
    venue: 'British Journal of Psychiatry',
    url: 'https://doi.org/10.1192/bjp.2021.50',
    limits: 'It pooled only six studies, all of patients. It isn’t specific to ADHD.',
  },
  {
    id: 'nice-ng87',
    title: 'Attention deficit hyperactivity disorder: diagnosis and management (NG87)',
    authors: 'National Institute for Health and Care Excellence',
    year: 2018,
    venue: 'NICE guideline',
    url: 'https://www.nice.org.uk/guidance/ng87',
    limits:
      'We drew on its recommendations as others quote them, so check the guideline for today’s advice.',
  },
  {
    id: 'nimh-need-help',
    title: 'My Mental Health: Do I Need Help?',
    authors: 'National Institute of Mental Health',
    year: null,
    venue: 'NIMH fact sheet',
    url: 'https://www.nimh.nih.gov/health/publications/my-mental-health-do-i-need-help',
    limits: 'A fact sheet, not a study. We drew on an older edition.',
  },
  {
    id: 'nhs-adhd-adults',
    title: 'ADHD in adults',
    authors: 'NHS',
    year: null,
    venue: 'nhs.uk',
    url: 'https://www.nhs.uk/conditions/adhd-adults/',
    limits:
      'Advice for NHS patients. We drew on copies of this page, so check it for today’s advice.',
  },
  {
    id: 'nhs-urgent-help',
    title: 'Where to get urgent help for mental health',
    authors: 'NHS',
    year: null,
    venue: 'nhs.uk',
    url: 'https://www.nhs.uk/nhs-services/mental-health-services/where-to-get-urgent-help-for-mental-health/',
    limits:
      'Its phone numbers are for England. We drew on quotations of this page, so check it for today’s advice.',
  },
];
