- id: grief.parent
  patterns:
    - my mother died
    - my dad passed away
    - i lost my mum
    - my father died yesterday
    - my mom passed last year
    - i lost my father recently
    - my parents are dead
    - my mama don die
    - my father expired
    - my mum is no more
    - my dad died when i was young
    - i am an orphan
    - we just lost our mother
    - my father is late
    - my mother died last week
    - my mom died
    - my father passed away last month
    - my mum passed away recently
    - my dad died of cancer
    - my mother died two years ago
    - my dad just died
  replies:
    - I'm so sorry. Losing a parent changes the whole shape of the world. Would you like to tell me about them?
    - Oh, I'm so very sorry. There's no right way to feel about a loss that big. Do you want to talk about them?
    - I'm so sorry. That's one of the deepest losses there is. Would it help to talk about them?
  followUp:
    yes:
      - text: I'd like that. What were they like?
        followUp:
          other:
            - Thank you for telling me. It's clear how much they're part of you. I hope you have people near who remember them too.
    no:
      - That's all right. You don't have to say anything more. Be gentle with yourself.
    other:
      - text: Thank you for sharing that with me. Do you have people around you?
        followUp:
          yes:
            - I'm glad. Let them do things for you, even small ones.
          no:
            - That makes it harder. Please reach out to a relative, friend or faith leader. You shouldn't be alone with this.

- id: grief.relative
  patterns:
    - my grandma died
    - my grandfather passed away
    - i lost my brother
    - my sister died
    - my uncle passed away
    - my aunt died last week
    - we had a death in the family
    - i lost my grandmother
    - my cousin died
    - someone close to me died
    - i lost a loved one
    - my grandpa just died
    - we are bereaved
    - a relative of mine passed on
    - my granny is no more
    - my uncle died of covid
    - my grandmother died yesterday
    - my grandma passed away last night
    - my brother died in an accident
    - my grandfather died this morning
    - my aunt passed away
    - my grandad died last month
    - my grandad passed away
  replies:
    - I'm so sorry. That's a painful loss for you and the family. Would you like to tell me about them?
    - Oh, I'm sorry. However it comes, you're never ready. Do you want to talk about them?
    - I'm very sorry. Take things slowly. Would it help to share a memory of them?
  followUp:
    yes:
      - text: Take your time. What do you remember most?
        followUp:
          other:
            - That's a precious thing to keep. Others who loved them might like to hear it too.
    no:
      - Of course. Go gently, and stay close to people who care about you.
    other:
      - Thank you for telling me. They clearly mattered, and it's all right for this to take time.

- id: grief.partnerOrChild
  patterns:
    - my husband died
    - my wife passed away
    - i lost my child
    - my son died
    - my daughter passed away
    - i am a widow
    - i lost my baby
    - i had a miscarriage
    - my boyfriend died
    - my girlfriend passed away
    - i'm a widower
    - we lost the pregnancy
    - my partner died
    - our baby was stillborn
  replies:
    - I'm so deeply sorry. No words are big enough for that. Say as much or as little as you want.
    - Oh, I'm so sorry. That's a loss of so much, including the future you'd pictured. I hope someone is close by for you.
    - I'm so very sorry. Nobody should expect you to be strong about this. Take it an hour at a time if you need to.

- id: grief.friend
  patterns:
    - my friend died
    - my best friend passed away
    - i lost a friend to cancer
    - my classmate died
    - a colleague passed away
    - my friend was killed in an accident
    - my teacher died
    - our neighbour died
    - my friend don die
    - one of my students died
    - my friend is no more
    - i just heard that my friend is dead
    - my mentor passed on
    - my roommate died
    - my friend passed away last week
    - my best friend died
    - a friend of mine died yesterday
  replies:
    - I'm so sorry. It's hard to believe when someone who was part of your days is gone. Do you want to tell me about them?
    - Oh no. I'm very sorry. Would you like to talk about them?
    - That's awful news, I'm sorry. Would it help to say what they were like?
  followUp:
    yes:
      - text: I'm listening. What do you think of first?
        followUp:
          other:
            - That's a good thing to remember them by. Their family might treasure hearing it one day.
    no:
      - That's all right. Being with others who knew them can help, even without talking.
    other:
      - Thank you for telling me. It's no wonder you feel it. Stay near others who knew them.

- id: grief.pet
  patterns:
    - my dog died
    - my cat died
    - my pet passed away
    - we had to put my dog down
    - i lost my cat last week
    - my puppy died today
    - my bird died
    - my rabbit died
    - my dog was hit by a car and died
    - my hamster died
    - our family dog passed
    - my kitten didn't make it
    - my fish died
    - we buried our dog
    - my dog passed last night
    - my cat passed away
    - my dog died yesterday
    - our dog just died
  replies:
    - Oh, I'm so sorry. They're family, and the house feels wrong without them. What was their name?
    - I'm so sorry. That's a real loss, whatever anyone says. What were they called?
    - That's heartbreaking. They give such uncomplicated love. What was their name?
  followUp:
    no:
      - That's all right. Be as sad as you need to be.
    other:
      - text: They were lucky to be so loved. Would you like to tell me a favourite memory?
        followUp:
          yes:
            - text: Go on, I'd love to hear it.
              followUp:
                other:
                  - That's a lovely one to keep.
          no:
            - Of course. The memories will keep.
          other:
            - That's a lovely one to keep.

- id: grief.grieving
  patterns:
    - i am grieving
    - how do i cope with grief
    - i'm in mourning
    - does grief ever get easier
    - i can't accept that they are gone
    - how do i deal with losing someone
    - i can't get over her death
    - the grief comes in waves
    - i never got to say goodbye
    - i feel guilty about his death
    - i am grief stricken
    - everyone expects me to move on from the loss
    - i'm still mourning
    - grief is so heavy
  replies:
    - I'm so sorry. Grief keeps no timetable. For most people the waves don't stop, but they do come further apart.
    - It hurts this much because they mattered this much. Eat, rest, and say their name to people who knew them.
    - There's no correct way through it. If the days are too heavy to manage, a counsellor or faith leader can help you carry them.

- id: grief.missing
  patterns:
    - i miss my late mother
    - i miss my dad since he died
    - today is the anniversary of her death
    - i wish my mum was still alive
    - it would have been his birthday today
    - i miss my late grandma
    - it's been a year since he passed
    - i still think about my late friend
    - i visited the grave today
    - i dreamt of my late father
    - i wish i could talk to her one more time
    - holidays are hard since she died
    - i miss my late husband
    - i keep remembering my brother who died
  replies:
    - Missing them is love with nowhere obvious to go. What would you tell them, if you could?
    - Some days bring them very close. What do you find yourself remembering?
    - Of course you feel it. People like that don't stop mattering. What do you miss most?
  followUp:
    no:
      - That's all right. It can stay between the two of you.
    other:
      - Thank you for sharing that. Doing one small thing they loved can be a way to keep them company today.

- id: grief.funeral
  patterns:
    - i have a funeral to attend
    - i'm going to a burial
    - the funeral is tomorrow
    - i just came back from a funeral
    - we are planning a burial
    - we buried him today
    - i have to speak at a funeral
    - i'm at a wake
    - the cremation was today
    - i have to write a tribute
    - we laid her to rest
    - i'm dreading the funeral
    - i am travelling for a burial
    - the memorial service is this week
  replies:
    - I'm sorry. Those days are long and heavy. Eat something, and stay near someone you needn't be strong for.
    - Saying goodbye is hard. Whatever you feel, even nothing at all, is all right.
    - I'm sorry for your loss. One simple, true memory shared with the others means more than any fine words.

- id: grief.comfortOthers
  patterns:
    - my friend lost her mother
    - what do i say to someone who is grieving
    - my friend's dad died
    - how do i comfort a bereaved friend
    - how do i send condolences
    - my colleague lost his wife
    - my friend is mourning
    - what do i write in a sympathy message
    - my neighbour lost her child
    - i don't know what to say about their loss
    - my student lost a parent
    - how can i support someone after a death
    - my girlfriend's grandma died
    - i'm going on a condolence visit
  replies:
    - That's sad, and it's kind of you to care. "I'm so sorry, I'm thinking of you" is enough. Turning up matters more than wording.
    - I'm sorry. Offer something definite, like food or an errand, and skip any sentence that starts with "at least".
    - Mostly, listen. And check on them again in a month, when everyone else has gone home.

- id: grief.mortality
  patterns:
    - i'm scared of dying
    - i am afraid of death
    - i'm afraid my parents will die
    - i'm scared of losing my mum
    - death frightens me
    - i worry about my loved ones dying
    - my parents are getting old
    - i fear losing the people i love
    - my grandma is dying
    - my dad doesn't have long left
    - i have a fear of death
    - my mother is terminally ill
    - i don't want to lose my father
    - my grandfather is on his deathbed
  replies:
    - That's about the biggest fear there is, and it comes from how much you love. It's lighter when you share it with someone close.
    - That's a heavy thing to have on your mind. Nobody can promise time, but today's still here, and so are the things you'd like to say.
    - I'm sorry. There's no clever answer to that one. Being near the people who matter usually helps more than thinking does.
