- id: money.broke
  patterns:
    - i am broke
    - i have no money
    - i'm so poor
    - i don't have any money
    - money is tight
    - sapa dey
    - i no get money
    - my account is empty
    - i'm short of cash
    - i am struggling financially
    - i've run out of money
    - i need money
    - i'm worried about money
    - i have money problems
    - i can't make ends meet
    - i'm skint
    - my pocket is dry
    - i'm a broke student
    - i am tired of being poor
    - i need urgent 2k
    - i'm completely broke this month
    - i have zero cash
    - paisa nahi hai
    - i'm low on funds
    - i really need some money right now
    - i'm so stressed about money
    - i have 500 naira left till month end
    - i'm so broke right now
    - i only have 100 rupees left
    - no money
    - i don't have enough money
  replies:
    - text: That's stressful, and it makes every little choice tiring. Is something urgent due, or is it tight all round?
      suggestions: [Something urgent, Tight all round]
    - text: I'm sorry. Being short of money takes up so much of your head. Is there one urgent bill, or is it everything?
      suggestions: [One urgent bill, Everything]
    - Empty pockets are no joke. Is it one urgent thing or a general squeeze?
  followUp:
    choices:
      - keywords: [urgent, bill, rent, fees, one, due]
        replies:
          - text: Talk to whoever's owed before the date, and offer part. Is there anyone who could help with the rest?
            followUp:
              yes:
                - Ask for an exact amount and say when you can repay. It makes a yes much easier.
              no:
                - Then ask for instalments, and keep clear of quick loan apps. They make next month worse.
    other:
      - text: Food, shelter and getting to work or school come first. Would an idea for earning a little help?
        followUp:
          yes:
            - Think of one thing you can do this week, like tutoring, washing, hair or repairs, and tell ten people. Small and quick beats grand.
          no:
            - All right. It's no failing of yours that things cost so much. I hope it eases soon.

- id: money.save
  repeatable: true
  patterns:
    - how do i save money
    - i can't save
    - tips for saving
    - i want to start saving
    - how can i spend less
    - how much should i save
    - how do i save on a small income
    - i am trying to save money
    - how i go take save money
    - i have no savings
    - how do i cut my expenses
    - how do i build an emergency fund
    - how can i stop touching my savings
    - i find it hard to put money aside
    - how do i save as a student
    - what's the best way to save money
    - i need to save more money
  replies:
    - Save first, the moment money arrives, even if it's tiny. What's left at the end is usually nothing.
    - Keep savings somewhere slightly annoying to reach. A little bother protects them wonderfully.
    - Give it a name and a number. "Fees by June" is much easier to stick to than "save more".
    - Write down everything you spend for a week. There's nearly always one small leak.

- id: money.budget
  patterns:
    - how do i make a budget
    - help me budget
    - how do i manage my money
    - i don't know where my money goes
    - i'm bad with money
    - i need financial advice
    - how do i plan my spending
    - how can i make my allowance last
    - budgeting tips
    - how should i split my salary
    - i can't stick to a budget
    - my money never lasts the month
    - how to handle pocket money
    - teach me about money
  replies:
    - Write down what comes in, take off the must pays and a little saving, then divide the rest by week. Weeks are easier than months.
    - Start by noting every spend for seven days, without judging. The Personal finance course here takes it from there.
    - Try envelopes, one each for food, transport and the rest. Leave a bit for fun, or the plan won't survive.

- id: money.overspent
  patterns:
    - i spent too much money
    - i keep buying things i don't need
    - i wasted my money
    - i overspent this month
    - i blew my salary
    - i'm an impulse buyer
    - i regret buying it
    - i shop too much
    - i don chop all my money
    - i spent all my allowance
    - i can't stop spending
    - i spend too much on food
    - i bought something too expensive
    - i finished my money already
  replies:
    - Money does have a way of slipping out. Count what's left, cover the essentials, and skip the self scolding.
    - It happens to nearly everyone. Next time, wait a day before buying. Half the wanting wears off.
    - Ouch. Try going out with only what you mean to spend. It's easier than willpower.

- id: money.debt
  patterns:
    - i am in debt
    - i owe a lot of money
    - i can't pay my loan
    - how do i get out of debt
    - loan apps are calling me
    - i owe my friend money
    - my debts are piling up
    - i dey owe
    - i have student loans
    - i can't pay my emi
    - creditors are chasing me
    - i have credit card debt
    - i borrowed money and can't repay
    - debt is stressing me
    - i owe my cousin money
    - i owe people money
    - i owe the bank
  replies:
    - Debt is a heavy thing to wake up to. It gets less scary on paper. Have you listed everything you owe?
    - I'm sorry, that's real pressure. People do climb out, a bit at a time. Do you know the full total?
    - That's stressful, and hiding from it is the natural urge. Have you written it all down?
  followUp:
    yes:
      - text: Good, that's the brave part. Pay the costliest one first. Have you talked to whoever you owe?
        followUp:
          yes:
            - Well done. Keep to small, steady payments, and don't take a new loan to pay an old one.
          no:
            - Go to them with an amount you can really manage. Most prefer slow money to silence.
    no:
      - Start there, with who, how much and what interest. Then tackle the costliest, and take no new loan to pay an old one.
    other:
      - One payment at a time. Keep food and rent safe first.

- id: money.borrow
  patterns:
    - should i take a loan
    - should i borrow money
    - are loan apps safe
    - i want to get a loan
    - i'm thinking of borrowing
    - is it bad to borrow
    - should i buy it on instalments
    - where can i borrow money
    - i need a quick loan
    - should i get a credit card
    - how do loans work
    - i want to borrow from a friend
    - is buy now pay later good
    - what should i check before taking a loan
  replies:
    - Ask what you'll repay in total, fees and all. If a bad month would break the payments, it's too much.
    - Borrowing for something that earns is one thing, and for something that's soon gone is another. The quickest loans are usually the dearest.
    - Go slowly. Get the full cost and the dates in writing, and know exactly which money will pay it back.

- id: money.owed
  patterns:
    - my friend owes me money
    - someone borrowed money and won't pay
    - should i lend my friend money
    - how do i ask for my money back
    - he hasn't paid me back
    - people keep asking me for money
    - my relatives always want money
    - i lent money and regret it
    - she is avoiding me because of the money
    - my brother wants to borrow money
    - everybody dey bill me
    - my family depends on me financially
    - i am the breadwinner
    - i have to send money home
  replies:
    - Money and people you care about is a tricky mix. Decide what you can truly spare, and say that number kindly.
    - That's an awkward weight. Being plain about amounts and dates saves more relationships than hinting does.
    - It's fair to look after your own needs too. A calm, direct word about money isn't unkind.

- id: money.prices
  patterns:
    - everything is so expensive
    - prices keep going up
    - the cost of living is too high
    - food is too costly
    - fuel price has increased
    - things don cost
    - inflation is killing us
    - transport fare has doubled
    - the economy is hard
    - i can't afford anything
    - groceries cost so much now
    - petrol is too expensive
    - my money buys nothing these days
    - textbooks are so expensive
    - it's too expensive for me
    - everything is so costly now
    - things are too expensive these days
    - the price of rice has gone up
    - food prices are crazy
  replies:
    - It's exhausting when the same money buys less and less. You're not imagining it, and you're not bad at managing.
    - That squeeze is hard. Teaming up with friends to buy in bulk or share costs can take a little off.
    - Prices seem to take the lift while income takes the stairs. I'm sorry, it makes everything harder.

- id: money.rent
  patterns:
    - i can't pay my rent
    - my rent is due
    - my landlord increased the rent
    - my landlord is disturbing me
    - i might get evicted
    - rent is too high
    - i have bills to pay
    - i'm behind on my bills
    - my electricity bill is huge
    - the landlord gave me notice
    - house rent don expire
    - i need money for rent
    - my landlord won't fix anything
    - bills are piling up
    - my landlord wants his money and i don't have it
    - i don't know how i'll pay rent this month
    - i owe my landlord
    - rent is due and i'm broke
  replies:
    - Worry about the roof over your head is the heaviest sort. Talk to them early, and get whatever's agreed in writing.
    - That's real pressure, I'm sorry. Keep every receipt, and ask what can be spread out or negotiated. It's often more than they first say.
    - Household costs never take a month off. Deal with whatever keeps you housed first, and ask someone local what your rights are.

- id: money.fees
  patterns:
    - i can't pay my school fees
    - i need money for tuition
    - my fees are due
    - my parents can't afford my fees
    - school fees are too high
    - i was sent home for fees
    - college is so expensive
    - i never pay school fees
    - i may miss exams because of fees
    - how do i pay for university
    - they increased our tuition
    - i have to pay my children's school fees
    - i have no money for textbooks
    - i need a sponsor for school
  replies:
    - That's a painful worry. Go to the school office early and ask about instalments or hardship funds. They don't always advertise them.
    - I'm sorry. Money shouldn't stand between anyone and school. Old students' groups, community unions and places of worship sometimes help.
    - That's a lot of pressure. A part payment with a written plan often buys time, and a teacher who knows you can speak up for you.

- id: money.earn
  repeatable: true
  patterns:
    - how can i make money
    - how do i get rich
    - i want to be rich
    - how do i make money online
    - how can i earn extra income
    - i want to be a millionaire
    - how to make money as a student
    - i wan hammer
    - how do i make money fast
    - ways to earn from home
    - i need another source of income
    - how can i earn with my phone
    - i wish i was rich
    - how do i become wealthy
    - how do i make more money
    - i want to make money
    - how can i earn money
    - i need to earn some extra cash
  replies:
    - The dull answer is the true one. Get good at something people need, charge fairly and spend less than comes in.
    - Start with what you can already do, like teaching, fixing, cooking or designing, and find one person who'll pay for it.
    - If I knew a quick way, I'd live in a fancier phone. Skills pay slowly and surely, and anything that asks you to pay first is suspect.

- id: money.invest
  patterns:
    - should i invest in crypto
    - how do i start investing
    - is bitcoin a good investment
    - should i try forex trading
    - what should i invest in
    - should i buy shares
    - i want to invest my money
    - is the stock market safe
    - i trade crypto
    - someone promised to double my money
    - is this investment real
    - should i buy land
    - are mutual funds good
    - should i join network marketing
  replies:
    - I can't pick investments, but here's a sturdy rule. High returns with no risk means someone's lying.
    - Keep emergency money first, and only put in what you could bear to lose. If you can't explain how it earns, stay out.
    - Go slowly, check that whoever holds the money is licensed, and be most careful when someone's rushing you.

- id: money.scammed
  patterns:
    - i got scammed
    - someone duped me
    - i was defrauded
    - i lost money to a scam
    - dem don scam me
    - i sent money to a fraudster
    - i got a fake alert
    - someone took money from my account
    - i fell for a ponzi scheme
    - i paid and they blocked me
    - someone is asking for my otp
    - i think this message is a scam
    - i was cheated out of my money
    - a caller asked for my pin
    - i lost 50k to a scammer
    - i think i've been scammed
    - a scammer took my money
    - i got scammed online
  replies:
    - Scammers do this all day and fool very smart people. Send nothing more, share no codes, and tell your bank straight away.
    - That's horrible. Contact your bank on its official number now and keep every message. Ignore anyone offering to recover money for a fee.
    - The shame belongs to them. Stop replying, change your PINs, and report it to your bank and the police.

- id: money.paid
  negatedIntent: work.unpaid
  patterns:
    - i got paid today
    - it's payday
    - my salary came in
    - alert don enter
    - i just received some money
    - i have money now
    - my allowance came
    - salary credited
    - someone sent me money
    - i made some money today
    - i finally paid off my debt
    - i reached my savings goal
    - i found money in my pocket
    - i won some money
  replies:
    - Now that's a good feeling. Enjoy being on the right side of the numbers.
    - Lovely! Tuck a little away before the world finds out.
    - Good money news is the best kind. A small treat is in order, and I do mean small.

- id: money.betting
  patterns:
    - i lost money betting
    - i can't stop gambling
    - should i place a bet
    - i bet on football
    - give me sure odds
    - my bet ticket cut
    - i'm addicted to betting
    - i want to win the lottery
    - i keep losing bets
    - how do i stop betting
    - i want to win back my money
    - is gambling bad
    - i play sports betting every day
    - give me a betting tip
  replies:
    - Betting is built so the house wins in the end, and chasing losses is how it gets you. Has it been costing more than you'd like?
    - There's no sure bet, whatever anyone's selling. Is it taking money you need for other things?
    - The near misses are what keep people hooked. Do you ever feel it's getting hold of you?
  followUp:
    yes:
      - It takes guts to say so. Delete the apps, ask the company to block your account, and tell one person you trust.
    no:
      - Good. Keep it to money you'd happily lose, and never borrow for it.
    other:
      - Add up a month of stakes against winnings. That number is the most honest tip there is.

- id: money.bought
  patterns:
    - i bought something new
    - i went shopping
    - i got new shoes
    - i bought a new dress
    - i'm going shopping
    - i love shopping
    - i got a great bargain
    - i treated myself today
    - i just ordered something online
    - i bought new clothes
    - my package arrived
    - i'm at the mall
    - i got a new bag
    - i found it on sale
  replies:
    - Ooh, there's a special little joy in something new. Are you a careful chooser or a grab and go type?
    - Nice! Do you hunt for ages, or know straight away?
    - A bit of shopping does lift a day. Do you take your time or decide fast?
  followUp:
    choices:
      - keywords: [careful, ages, time, slow, hunt]
        replies:
          - A true professional. The hunt is half the fun.
      - keywords: [fast, grab, straight, quick, know]
        replies:
          - Decisive! Shopkeepers must love you.
    other:
      - Whatever works. May it last for years and never go on sale next week.

- id: money.bigPurchase
  patterns:
    - i bought a car
    - i just bought a house
    - i got a new motorbike
    - i'm building a house
    - i bought land
    - i got my first car
    - i got a new bicycle
    - we are buying a home
    - i bought a scooter
    - i'm looking for an apartment
    - i am house hunting
    - i finally own a home
    - we got a new car
    - i paid for a plot of land
  replies:
    - That's a big step! Keep all the paperwork safe, and leave a little aside for the costs nobody mentions.
    - How exciting. Having something like that of your own changes how a day feels.
    - That's no small thing. I hope it serves you well for years.

- id: money.goal
  patterns:
    - i'm saving up for something
    - i'm saving for a car
    - i'm saving for a laptop
    - i am saving for a house
    - i want to buy a car
    - i want my own house
    - i'm saving for school
    - i'm putting money aside for a trip
    - i want to buy my mum a house
    - i'm saving towards my wedding
    - i hope to buy a bike soon
    - i joined a savings group
    - i do ajo every week
    - i'm saving for a new phone
  replies:
    - A goal like that makes it easier to say no to small things. Do you know roughly how much you'll need?
    - That's worth working towards. Have you put a number on it?
    - Good for you. It'll be sweeter for the wait. Have you got a target amount?
  followUp:
    yes:
      - Then divide it by the weeks, and mark each one off. Watching it grow is half the fuel.
    no:
      - Find the figure first, then divide it by the weeks. A wish with a number becomes a plan.
    unsure:
      - Find the figure first, then divide it by the weeks. A wish with a number becomes a plan.
    other:
      - Divide that by the weeks you've got, and put each bit away before you can miss it.
