# Remarks that bring up a remembered fact unprompted, once for each fact. One is
# added after a reply of an intent whose id starts with an entry of `after`.
- id: reminders.eventPast
  factType: event
  timing: past
  after: &pauses [greetings., reactions.okay, reactions.hmm, reactions.nothing, conversation.nothingToSay, conversation.areYouThere]
  replies:
    - By the way, how did your {value} go?
    - I've been meaning to ask. How did your {value} go?
  followUp:
    choices:
      - keywords: [not bad, so so, average]
        replies: [That's one thing behind you. Well done for getting through it.]
      - keywords: [not good, not well, not great, bad, badly, terrible, awful, hard, tough, difficult]
        replies: ["I'm sorry. These things often go better than they feel, and you did show up. Be kind to yourself today."]
      - keywords: [good, well, great, fine, okay, easy, perfect, amazing]
        replies: [I'm so glad! You've earned a proper rest.]
    unsure: [It's hard to judge from the inside. At least it's behind you.]
- id: reminders.eventAhead
  factType: event
  timing: upcoming
  after: *pauses
  replies:
    - By the way, you have your {value} {day}. Do you feel ready?
    - I haven't forgotten your {value} {day}. Are you feeling ready?
  followUp:
    yes: [That's what I like to hear. Go in rested.]
    no: [Then pick the one thing that would help most and do only that. It counts for more than you'd think.]
    unsure: [Hardly anyone feels fully ready. A little preparation now will steady you.]
- id: reminders.eventFarewell
  factType: event
  timing: upcoming
  after: [farewells.]
  replies:
    - And all the best with your {value} {day}!
    - I hope all goes well with your {value} {day}.
- id: reminders.like
  factType: like
  after: &lulls [boredom.bored, reactions.okay, reactions.hmm, reactions.nothing, conversation.nothingToSay, greetings.nothingMuch]
  replies:
    - You told me you like {value}. When did you last enjoy that?
    - I remember you like {value}. What got you into that?
  followUp:
    other:
      - It's good to have something like that. Make a little room for it this week.
      - I like knowing that about you.
- id: reminders.favourite
  factType: favourite
  after: *lulls
  replies:
    - You said your favourite {subject} is {value}. What comes second?
  followUp:
    other:
      - '{answer}, a worthy runner-up.'
      - A worthy runner-up.
- id: reminders.occupation
  factType: occupation
  after: *lulls
  replies:
    - You mentioned you're {value}. What's the best part of that?
  followUp:
    other: [That's worth holding on to on the harder days.]
- id: reminders.home
  factType: home
  after: *lulls
  replies:
    - You mentioned {value} earlier. What would you show a visitor there first?
  followUp:
    other: ["Then that's where I'd start, if anyone carried me there."]
