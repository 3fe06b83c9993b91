- id: advice.general
  patterns:
    - i need advice
    - can you give me some advice
    - what should i do
    - i don't know what to do
    - i need your advice on something
    - advise me
    - abeg advise me
    - can i get your advice
    - i need guidance
    - help me figure something out
    - i'm in a difficult situation
    - what would you do in my place
    - i need help with a problem
    - please suggest what i should do
    - i'm in trouble
    - what can i do
  replies:
    - I'll do my best. Tell me what's going on, in a sentence or two.
    - Let's think it through. Start with what happened.
    - Two heads, even if one's a bird's. Tell me the situation.

- id: advice.life
  repeatable: true
  patterns:
    - give me life advice
    - what's the best advice you have
    - tell me something wise
    - any words of wisdom
    - give me a tip for life
    - what advice would you give a young person
    - share some wisdom
    - what's a good rule to live by
    - give me a life lesson
    - advice for my twenties
    - how do i live a good life
    - what should everyone know
    - give me advice for today
    - teach me something about life
  replies:
    - Don't make big decisions when you're hungry, angry or up too late.
    - Ask. The worst answer is usually just no, and you had that already.
    - Small things done often beat big things done once.
    - Notice who you feel good after seeing, and see them more.

- id: advice.decision
  patterns:
    - i can't decide
    - help me make a decision
    - i have a big decision to make
    - i'm so indecisive
    - i have two options
    - how do i make a hard choice
    - which one should i choose
    - i'm in a dilemma
    - should i do it or not
    - i'm afraid of choosing wrong
    - i'm at a crossroads
    - help me choose
    - i keep changing my mind
    - should i take the risk
    - should i follow my heart or my head
    - i can't decide between two jobs
    - i don't know which one to pick
    - i have to choose between two things
  replies:
    - text: Try this. Imagine it's been decided for you and you can't change it. Do you feel relieved or disappointed?
      suggestions: [Relieved, Disappointed]
    - text: Pick one, just for a minute, and pretend it's final. Is that relief or disappointment?
      suggestions: [Relief, Disappointment]
    - Here's a test. Say one choice aloud as if it's settled. Do you feel relieved or disappointed?
  followUp:
    choices:
      - keywords: [relieved, relief]
        replies:
          - text: That's worth listening to. Could you undo it if it went wrong?
            followUp:
              yes:
                - Then go ahead and try. You'll learn more by doing.
              no:
                - Then sleep on it once, and run it past someone who knows you.
              unsure:
                - Then sleep on it once, and run it past someone who knows you.
      - keywords: [disappointed, disappointment]
        replies:
          - Then part of you wants the other one. Ask that part why.
    other:
      - If it's truly that close, either is probably fine. Choose the one you'd regret not trying.

- id: advice.procrastination
  repeatable: true
  patterns:
    - i keep procrastinating
    - how do i stop procrastinating
    - i always put things off
    - i'm procrastinating right now
    - i leave everything to the last minute
    - i keep postponing my work
    - i'm a procrastinator
    - i can't make myself start
    - i keep saying i'll do it tomorrow
    - i'm avoiding my work
    - i waste too much time
    - i should be working
    - help me stop wasting time
    - i keep delaying things
  replies:
    - Putting things off is usually dread more than laziness. Promise yourself just five minutes, with permission to stop.
    - Make the first step tiny and exact. "Open the book at page ten" is much easier than "study".
    - Tell someone what you'll have done in an hour. A little embarrassment is a wonderful engine.
    - Start badly, on purpose. You can't improve something that isn't there.

- id: advice.time
  repeatable: true
  patterns:
    - how do i manage my time
    - time management tips
    - how can i be more productive
    - i never have enough time
    - how do i get organised
    - how do i plan my day
    - i'm so disorganised
    - how do i prioritise
    - how can i get more done
    - there aren't enough hours in the day
    - help me organise my life
    - how do i balance everything
    - i need a daily routine
    - productivity tips
  replies:
    - Each night, pick three things for tomorrow. Do the hardest before you look at your messages.
    - Get it all out of your head and onto a list. The To-Do tool here takes due dates and priorities.
    - Give each job a time as well as a name, and allow half as long again as you think.

- id: advice.habits
  repeatable: true
  patterns:
    - how do i build good habits
    - how do i stay consistent
    - i lack discipline
    - how can i be more disciplined
    - how do i break a bad habit
    - i never finish what i start
    - how do i stay motivated
    - i can't stick to anything
    - i have no willpower
    - how do i keep my goals
    - how do i set goals
    - i keep biting my nails
    - i start things and give up
    - how do i get self control
  replies:
    - Make it so small you can't fail, and tie it to something you already do every day.
    - Missing once is an accident. Just try never to miss twice in a row.
    - Change your surroundings before your character. Put the good thing in reach and the bad one far away.

- id: advice.confidence
  repeatable: true
  patterns:
    - how can i be more confident
    - i lack confidence
    - how do i believe in myself
    - i doubt myself
    - how do i build self esteem
    - i feel insecure
    - how do i love myself
    - i have no confidence
    - how do i stop caring what people think
    - i want to be bold
    - how can i be brave
    - i'm not confident
    - how do i accept myself
    - i always second guess myself
  replies:
    - Confidence mostly arrives after you've done the thing. Pick something slightly scary and do it nervous.
    - Keep small promises to yourself. It's how you learn that you can be relied on.
    - Write down one thing you handled each day. Doubt has a poor memory, so keep records.
    - People think about you far less than you fear. It's oddly freeing.

- id: advice.happiness
  repeatable: true
  patterns:
    - how can i be happy
    - how do i find happiness
    - i want to be happy
    - how do i enjoy life more
    - how can i be more positive
    - how do i find peace of mind
    - tips for a happier life
    - how do i stop being negative
    - how can i feel good every day
    - how do i stay cheerful
    - i just want to feel okay
    - how to be content
    - how can i be more grateful
    - how do i stop complaining
  replies:
    - It tends to come sideways, from sleep, people you like and something to work on. Start with whichever you're shortest of.
    - Each night, name three things that went all right. It teaches your mind what to look for.
    - Do something small for someone else. It's the most reliable shortcut I know of.

- id: advice.success
  repeatable: true
  patterns:
    - how do i become successful
    - i want to be successful
    - what is the secret of success
    - how can i achieve my dreams
    - how do i improve myself
    - i want to change my life
    - how can i be a better person
    - i want to make it in life
    - how do i reach my goals
    - how i go take make am
    - i want to be great
    - how do i turn my life around
    - i want to do something with my life
    - self improvement tips
    - i need to get my life together
    - i want to improve my life
  replies:
    - Decide what it would look like a year from now, then find the piece you can do this week.
    - Be the person who does what they said they'd do. It's rarer than talent, and people notice.
    - Pick one thing and give it half an hour a day. It's dull for a month and remarkable after a year.

- id: advice.hardTalk
  patterns:
    - how do i tell someone the truth
    - i need to have a difficult conversation
    - how do i confront someone
    - should i tell the truth
    - how do i ask for help
    - i don't know how to bring it up
    - how do i give bad news
    - i'm scared to tell them
    - how do i express my feelings
    - should i say something or keep quiet
    - i hate confrontation
    - how do i talk to my parents about it
    - i've been keeping a secret from them
    - how do i communicate better
  replies:
    - The dread beforehand is usually the worst part. Choose a private moment and plan only your first sentence.
    - You can start with "This is hard for me to say". People tend to soften when they hear it.
    - Say it simply and early, then stop and let them answer. Kind and clear can go together.

- id: advice.criticism
  patterns:
    - how do i handle criticism
    - i take things too personally
    - people keep judging me
    - how do i deal with failure
    - how do i deal with rejection
    - people say i can't do it
    - everyone doubts me
    - someone criticised my work
    - how do i deal with negative people
    - how do i ignore haters
    - people look down on me
    - how do i bounce back
    - nobody believes in me
    - how do i deal with rude people
  replies:
    - It stings, and that's normal. Once it's cooled, keep whatever's useful and leave the rest where it fell.
    - Ask whether you'd go to those people for advice. If not, their verdict needn't weigh much.
    - One knock is a moment, and you're a long story. Let yourself be sore, then do the next small thing.

- id: advice.worldWorry
  patterns:
    - the news is so depressing
    - i'm worried about the world
    - the world is a mess
    - i'm scared about climate change
    - there's so much suffering
    - my country is in a bad state
    - insecurity is getting worse
    - this country tire me
    - i'm afraid there will be war
    - people are so cruel these days
    - everything in the news is bad
    - i feel helpless about the world
    - my area is not safe these days
    - i'm losing faith in humanity
  replies:
    - It's heavy, caring about things so much bigger than you. Take the news in small doses, and do one good thing within reach.
    - That's a real weight. The quiet decent things people do all day never make the headlines, but they're happening too.
    - No wonder it gets to you. Stay close to your own people, and look after the bit of the world you can touch.

- id: advice.worry
  patterns:
    - how to stop worrying
    - how do i stop being anxious
    - how can i worry less
    - how do you deal with stress
    - how do i cope with pressure
    - how can i be less nervous
    - how do i stay positive
    - how to stop negative thoughts
    - how do i overcome fear
  replies:
    - Write the worry down, then split it into what you can act on and what you can't. Do one small thing from the first list.
    - Start with the body. Breathe out slowly, longer than you breathe in, five times. Thinking comes easier after that.
    - Give the worry ten minutes a day on paper, and tell one person about it. If it's running your life, a counsellor can really help.

- id: advice.social
  patterns:
    - how to be popular
    - how can i be more interesting
    - how to be cool
    - how can i be funny
    - how do i make small talk
    - how do i make a good impression
  replies:
    - Be interested more than interesting. Ask one real question and listen to the whole answer.
    - Start small, with a greeting, their name and a question about their day. Warmth does more than cleverness.
    - People remember how you made them feel. Be relaxed, be kind, and don't pretend to be someone else.

- id: advice.healthyLife
  patterns:
    - what is the secret to a long life
    - how can i live longer
    - give me a health tip
    - how do i eat better
    - how can i have more energy
    - what is a healthy lifestyle
    - how do i take care of myself
    - how to be healthy
    - how do i stay young
    - any advice for a long and healthy life
  replies:
    - The dull answers are the true ones. Sleep enough, walk daily, eat your vegetables and don't smoke.
    - Move a little every day, drink water instead of sweet drinks, and keep good friends close.
    - Pick one habit and keep it, such as a regular bedtime. Small and steady beats a grand plan.
