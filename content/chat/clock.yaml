# Greetings that disagree with the phone's clock. At other times the intents answer.
- id: clock.lateGoodMorning
  match: ['^good morning( <addressee>)?$']
  replies:
    - text: Good morning to you, though this phone says it's evening! How has your day been?
      timeOfDay: evening
    - text: Morning? My clock says evening, but I'll take it. How are you?
      timeOfDay: evening
    - text: Good morning, or good afternoon by my clock! How's the day going?
      timeOfDay: afternoon
    - text: The morning slipped away, but the greeting is still good. How are you?
      timeOfDay: afternoon
- id: clock.earlyGoodEvening
  match: ['^good (afternoon|evening)( <addressee>)?$']
  replies:
    - text: Hello! It's still morning by this phone's clock, so you're ahead of me. How are you?
      timeOfDay: morning
    - text: And to you, though my clock says morning. How's it going?
      timeOfDay: morning
