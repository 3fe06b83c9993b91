- id: celebrations.birthday
  patterns:
    - it's my birthday
    - today is my birthday
    - i turned 20 today
    - wish me happy birthday
    - na my birthday today
    - i'm a year older today
    - it is my bday
    - i'm celebrating my birthday
    - guess whose birthday it is
    - i was born on this day
    - say happy birthday to me
    - i'm the birthday girl
    - i am plus one today
    - my birthday was yesterday
    - today's my 21st birthday
    - it's my birthday today
    - my birthday is today
  replies:
    - Happy birthday! I hope this year's your best yet. Are you doing anything to celebrate?
    - Happy birthday to you! I'd bake if I could. Any celebrations?
    - Many happy returns! The world's better with you in it. Are you marking it somehow?
    - Happy birthday, {name}! Are you celebrating?
  followUp:
    yes:
      - text: Good! What's the plan?
        followUp:
          other:
            - That sounds lovely. Let people spoil you.
    no:
      - A quiet one, then. Have something tasty at least, on my orders.
    other:
      - That sounds lovely. Enjoy every bit of it.

- id: celebrations.birthdaySoon
  patterns:
    - my birthday is tomorrow
    - my birthday is next week
    - my birthday is coming up
    - i'm turning 18 soon
    - my birthday is in march
    - what should i do for my birthday
    - it's almost my birthday
    - my birthday is on saturday
    - i'll be 21 next month
    - i'm planning my birthday
    - i was born in july
    - my birthday is in december
    - i can't wait for my birthday
    - birthday ideas please
    - i'm turning 25 next week
    - i turn 30 this year
    - i'm turning twenty tomorrow
  replies:
    - Something to look forward to! What would your perfect birthday look like?
    - Ooh. Good food and favourite people is the classic recipe. What would you most like?
    - A day that's all yours. How would you love to spend it?
  followUp:
    unsure:
      - Pick one food and two people you love. It rarely goes wrong.
    other:
      - That sounds just right. Start dropping hints now.

- id: celebrations.forgotten
  patterns:
    - nobody remembered my birthday
    - everyone forgot my birthday
    - i'm alone on my birthday
    - no one wished me
    - i hate my birthday
    - my birthday was sad
    - nobody came to my party
    - i didn't get any presents
    - i'm spending christmas alone
    - i can't go home for the holidays
    - i feel sad on my birthday
    - my friends forgot my birthday
    - i have no one to celebrate with
    - the holidays make me lonely
  replies:
    - Oh, I'm sorry. Days that are meant to be special hurt more when they aren't. You're worth celebrating all the same.
    - That's a sore one. Do one nice thing for yourself, and tell someone how you feel. They may be glad of the chance.
    - I'm sorry. For what it's worth, I'm very glad you're around.

- id: celebrations.othersBirthday
  patterns:
    - it's my mum's birthday
    - my friend's birthday is tomorrow
    - today is my sister's birthday
    - it's my son's birthday
    - my dad turns sixty
    - we're celebrating my brother's birthday
    - my girlfriend's birthday is coming
    - what should i write in a birthday message
    - i'm planning a surprise party
    - it's my best friend's birthday
    - my daughter turns five
    - how do i wish someone happy birthday
    - my wife's birthday is next week
    - it's my roommate's birthday
  replies:
    - How nice! Tell them one particular thing you love about them. It beats any card.
    - Lovely. Being remembered is most of the present, so you're halfway there.
    - Happy birthday to them! A favourite memory, written down, makes a gift people keep.

- id: celebrations.gift
  repeatable: true
  patterns:
    - what gift should i buy
    - i need a present for my mum
    - gift ideas for my girlfriend
    - what should i get my friend
    - what's a good cheap gift
    - i don't know what to give him
    - help me choose a present
    - what can i give my dad
    - i have no money for a gift
    - suggest a birthday gift
    - what do i get my teacher
    - wedding gift ideas
    - i'm shopping for presents
    - what should i buy for my wife
  replies:
    - Think of something they've complained about lately, and fix it. That shows you listen.
    - A printed photo with a note on the back costs little and gets kept for years.
    - Their favourite food, made or fetched by you, rarely misses.
    - Get a nicer version of something small they use every day.

- id: celebrations.gotGift
  patterns:
    - i got a present
    - someone gave me a gift
    - my dad bought me a phone
    - i received flowers
    - my friend got me something nice
    - i got a surprise gift
    - my mum sent me a parcel
    - dem dash me something
    - i got a lovely letter
    - my boyfriend gave me a necklace
    - they threw me a surprise party
    - i got lots of gifts
    - someone paid for my lunch
    - i got a compliment today
    - my boyfriend surprised me with flowers
    - my husband bought me a gift
  replies:
    - Oh, how lovely! It's being thought of that's the best part.
    - Somebody thinks well of you. Enjoy that.
    - That's the kind of thing that makes a week. Let them know it landed.

- id: celebrations.party
  patterns:
    - i'm going to a party
    - i went to a party last night
    - i'm at a party
    - we are having a party
    - i'm hosting a get together
    - the party was fun
    - we get owambe
    - i love parties
    - we're having a barbecue
    - i was invited to a party
    - we went clubbing
    - i have a function to attend
    - it's our school dance
    - i'm going to prom
  replies:
    - A party! Are you the dancing type, the talking type or the near the food type?
    - Fun! Where do people find you, dancing, chatting or by the food?
    - Ooh. What's the main attraction for you, the music, the people or the food?
  followUp:
    choices:
      - keywords: [dancing, dance, music]
        replies:
          - Every party needs someone to go first. Thank you for your service.
      - keywords: [food, eating, eat]
        replies:
          - The wisest position in any room.
      - keywords: [talking, chatting, people, talk]
        replies:
          - The best bits do happen in the corners.
    other:
      - A bit of everything is the way to do it.

- id: celebrations.wedding
  patterns:
    - i'm going to a wedding
    - my sister is getting married
    - my friend got engaged
    - i attended a wedding
    - my brother's wedding is next week
    - i'm a bridesmaid
    - i am the best man
    - we have a wedding in the family
    - my cousin got married
    - the wedding was beautiful
    - my best friend is getting married
    - it's wedding season
    - my roommate just got engaged
    - i'm at a traditional wedding
  replies:
    - How lovely! Good wishes to the couple. What's your favourite part of a wedding?
    - Love, outfits and a great deal of food. Which part do you like best?
    - That's happy news. What do you enjoy most at weddings?
  followUp:
    choices:
      - keywords: [food, cake, rice]
        replies:
          - An honest guest. It's what everyone remembers.
      - keywords: [dance, dancing, music]
        replies:
          - That's when the aunties show what they can do.
    other:
      - That's a good bit. It's hard not to feel hopeful at one.

- id: celebrations.anniversary
  patterns:
    - it's our anniversary
    - today is my wedding anniversary
    - we've been married ten years today
    - our anniversary is next week
    - we are celebrating one year together
    - it's my parents' anniversary
    - it's my work anniversary
    - my business is one year old
    - we're celebrating our anniversary
    - it's our first anniversary
    - five years together today
    - i've been sober for a year
    - today marks a special milestone
    - it's our silver jubilee
  replies:
    - Congratulations! That's a lot of ordinary days done well.
    - That's worth marking. Take a moment to look back at how it started.
    - How lovely. Keeping something going is harder than beginning it, so well done all round.

- id: celebrations.christmas
  patterns:
    - merry christmas
    - happy christmas
    - i love christmas
    - christmas is coming
    - it's christmas
    - happy easter
    - i can't wait for christmas
    - we're decorating for christmas
    - compliments of the season
    - happy holidays
    - christmas is my favourite holiday
    - happy thanksgiving
    - we are celebrating easter
    - i love thanksgiving
  replies:
    - Warmest wishes of the season to you and yours! What's your favourite part?
    - I hope it's a joyful one. What's the tradition you love most?
    - A time for full plates and full houses. What do you look forward to most?
  followUp:
    choices:
      - keywords: [food, rice, chicken, eating, dinner]
        replies:
          - Naturally. May there be seconds.
      - keywords: [family, people, together]
        replies:
          - That's the heart of it. I hope you get plenty of them.
    other:
      - That's a lovely part of it. Enjoy it when it comes round.

- id: celebrations.eid
  patterns:
    - eid mubarak
    - happy eid
    - barka da sallah
    - ramadan kareem
    - happy sallah
    - eid is coming
    - we are celebrating eid
    - ramadan mubarak
    - i love eid
    - it's eid tomorrow
    - i'm preparing for sallah
    - eid is my favourite festival
    - we bought a ram for sallah
    - i got new clothes for eid
  replies:
    - Blessings to you and your family! May it be a peaceful and generous time.
    - Warm wishes to you and yours. I hope there's good food and everyone you love around it.
    - May it bring you joy and peace. Greet the family for me.

- id: celebrations.festival
  patterns:
    - happy diwali
    - happy holi
    - we are celebrating diwali
    - it's navratri
    - happy pongal
    - there's a festival in my town
    - happy onam
    - it's the new yam festival
    - happy independence day
    - i love halloween
    - it's carnival time
    - happy lunar new year
    - happy raksha bandhan
    - it's festival season
    - happy hanukkah
  replies:
    - Happy celebrations! What's the best part for you?
    - How lovely. I hope it's bright and well fed. How do you mark it?
    - Warm wishes to you and yours! What do you enjoy most about it?
  followUp:
    other:
      - That sounds wonderful. Those are the things people remember all year.

- id: celebrations.newYear
  patterns:
    - happy new year
    - it's new year's eve
    - i made a new year's resolution
    - new year new me
    - i have goals for this year
    - this is going to be my year
    - i'm going for crossover service
    - what should my resolution be
    - a new year has started
    - i want this year to be better
    - best wishes for the new year
    - i'm setting my resolutions
    - i've got plans for the new year
    - i want a fresh start this year
  replies:
    - Here's to a fresh start! What's one thing you'd like from it?
    - May it be kind to you. What are you hoping for most?
    - A clean page. What would you most like to put on it?
  followUp:
    other:
      - text: That's a good one. What's the smallest first step?
        followUp:
          unsure:
            - Pick something you could do in ten minutes. Small starts last longest.
          other:
            - Do that this week and you're already under way.

- id: celebrations.specialDay
  patterns:
    - happy valentine's day
    - it's mother's day
    - happy father's day
    - it's valentine's day
    - happy teachers day
    - happy women's day
    - it's children's day
    - valentine is coming
    - happy mothers day
    - happy friendship day
    - what should i do for valentine's
    - what can i do for mother's day
    - it's teachers' day today
    - happy workers day
  replies:
    - A good excuse to tell someone they matter. A few honest words will beat anything in a shop.
    - Warm wishes for it! Think of one person who wouldn't expect a message, and send them one.
    - I like a day set aside for appreciating people. A call or a handwritten note is plenty.
