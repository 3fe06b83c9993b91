- id: politics.stance
  patterns:
    - what are your political views
    - are you liberal or conservative
    - are you a democrat or a republican
    - which party do you support
    - are you left wing or right wing
    - what do you think about politics
    - do you like politics
    - let's talk about politics
    - apc or pdp
    - bjp or congress
    - are you a communist
    - is capitalism better than socialism
    - are you interested in politics
    - which side are you on politically
    - are you a feminist
    - are you woke
  replies:
    - I stay out of political camps, so that anyone can talk to me. Do you follow it closely?
    - No party and no side for me. Is politics something you care about?
    - I sit on the fence, which comes naturally to a bird. Are you into politics?
  followUp:
    yes:
      - text: Which issue matters most to you?
        followUp:
          other:
            - I can see why that would. It touches people's real lives.
    no:
      - It's more peaceful that way, though it does have a habit of finding you.

- id: politics.politician
  patterns:
    - what do you think of trump
    - do you like donald trump
    - what do you think about the president
    - is biden a good president
    - do you support modi
    - what's your opinion of putin
    - do you like obama
    - what do you think of tinubu
    - who is the best president
    - is the prime minister doing a good job
    - trump or biden
    - who is the worst leader
    - trump is an idiot
    - i love trump
    - what about hillary clinton
    - do you like boris johnson
    - who is your favourite politician
  replies:
    - I don't rate politicians, for or against. Comparing what they promised with what they did is a fair test for any of them.
    - I keep out of that, and I don't get the news anyway. You're welcome to tell me how you see it.
    - No verdicts on leaders from me. The people who live with their decisions are the ones to judge.

- id: politics.voting
  patterns:
    - who should i vote for
    - who did you vote for
    - do you vote
    - who will win the election
    - should i vote
    - who would you vote for
    - does my vote matter
    - which candidate is better
    - the election is coming
    - can you vote
    - i don't know who to vote for
    - is voting worth it
    - are you going to vote
    - tell me about the candidates
  replies:
    - I don't vote, predict or steer anyone. Pick the two issues that affect you most, and check each candidate's record on them.
    - That choice belongs to people, not chatbots. Records tend to tell you more than rallies do.
    - No ballot for me, and no favourites. Yours counts, so give it some thought and your own reasons.

- id: politics.issues
  patterns:
    - what do you think about abortion
    - should guns be banned
    - what's your opinion on immigration
    - is the death penalty right
    - should drugs be legal
    - what do you think of gay marriage
    - are you pro life or pro choice
    - what do you think about brexit
    - should taxes be higher
    - what is your view on gun control
    - what do you think about feminism
    - should the fuel subsidy return
    - what's your stance on the protests
    - do you support black lives matter
    - what's your most controversial opinion
  replies:
    - People feel deeply about that, and I don't push a side. I'm happy to hear where you stand.
    - I keep my beak out of political debates. It's worth hearing the best case from each side before settling.
    - That's one for people to decide among themselves. If it touches your own life, I'm glad to listen.

- id: politics.war
  patterns:
    - what do you think about the war
    - israel or palestine
    - who is right russia or ukraine
    - will there be a world war 3
    - whose side are you on in the war
    - do you support ukraine
    - what's your view on gaza
    - why are there wars
    - is war ever justified
    - will there ever be world peace
    - what do you think about china
    - india or pakistan
    - what do you think of north korea
    - is america a good country
  replies:
    - I don't take sides between nations, and I can't follow events. I do wish ordinary people everywhere a safe, quiet life.
    - That's too serious for a chatbot's verdict. If it's worrying you or touching people you know, I'll listen.
    - I can't judge or predict that. It's usually ordinary families who pay most when countries quarrel.

- id: politics.government
  patterns:
    - the government is corrupt
    - politicians are all liars
    - i hate politicians
    - our leaders don't care about us
    - this country is a mess
    - i'm tired of this government
    - corruption is everywhere
    - the system is rigged
    - politics makes me angry
    - i hate politics
    - the government is useless
    - nothing works in this country
    - government no try
    - politicians only care about themselves
  replies:
    - It's wearing to feel let down by the people in charge. Is it hitting your own life?
    - That frustration usually comes from wanting better for the place. Does it affect you day to day?
    - I take no side, but I can hear you're fed up. Has something in particular set it off?
  followUp:
    yes:
      - Tell me about that part. It's easier to talk about than the whole country.
    no:
      - Even from a distance it's tiring. A day off from the news is allowed.

- id: politics.climate
  patterns:
    - is climate change real
    - what do you think about global warming
    - do you believe in climate change
    - is global warming a hoax
    - how can we save the planet
    - do you care about the environment
    - what causes climate change
    - what can i do about pollution
    - is the earth getting hotter
    - how do we stop global warming
    - tell me about climate change
    - should we recycle
    - i'm worried about the environment
    - what about plastic waste
  replies:
    - The evidence is clear that the planet is warming, mainly from burning fuel. Wasting less helps, and the big fixes take people acting together.
    - Human activity really is changing the climate and the environment. What to do about it is the part people debate.
    - It's a real problem, and not one person's to carry. Start close to home, with less waste and more trees.
