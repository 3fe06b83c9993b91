- id: business.owner
  patterns:
    - i have a small business
    - i run a shop
    - i am a trader
    - i own a business
    - i'm an entrepreneur
    - i have a stall in the market
    - i be business woman
    - i am a businessman
    - i run a kirana store
    - i have a kiosk
    - i do buying and selling
    - i'm a shopkeeper
    - i run my own company
    - i have a side hustle
    - i am a market woman
  replies:
    - So you're the boss, the accountant and the cleaner. What do you sell?
    - That takes nerve and early mornings. What's your line?
    - Good for you! What kind of business is it?
  followUp:
    other:
      - text: Nice. And how's trade at the moment?
        suggestions: [Going well, A bit slow]
        followUp:
          choices:
            - keywords: [well, good, great, fine, booming]
              replies:
                - Long may it last. Put a little aside for the quiet months.
            - keywords: [slow, bad, dull, down, hard]
              replies:
                - Slow spells are nerve racking. A friendly message to old customers is the cheapest way to stir things.
          other:
            - It comes in waves, doesn't it? Writing down each day's sales helps you see them coming.

- id: business.sellsGoods
  patterns:
    - i sell clothes
    - i sell food
    - i sell shoes and bags
    - i sell phone accessories
    - i sell provisions
    - i sell vegetables in the market
    - i bake cakes for sale
    - i sell hair and cosmetics
    - i deal in spare parts
    - i sell recharge cards
    - i run a pos business
    - i sell fabrics
    - i have a food stall
    - i sell thrift wear
    - i sell snacks at school
    - i run a salon
    - i sell akara by the roadside
    - i sell rice and beans
    - i sell drinks
    - i sell bread
    - i sell fruits in the market
    - i sell perfumes and jewellery
  replies:
    - There's always someone who needs that. What's most popular with your customers?
    - Nice line to be in. What brings in the most?
    - So you know your customers better than any textbook does. What's your best seller?
  followUp:
    unsure:
      - Tally your sales for a week. The answer is often a surprise.
    other:
      - text: Then never let that one run short. Do you keep track of your stock?
        followUp:
          yes:
            - Good habit. That's where a lot of profit quietly hides.
          no:
            - The Inventory tool here can count it for you and show what's running low, with no data needed.

- id: business.start
  patterns:
    - i want to start a business
    - how do i start a small business
    - i'm thinking of opening a shop
    - i want to be my own boss
    - i have a business idea
    - i wan start business
    - i am planning a startup
    - what do i need to start a business
    - how do i write a business plan
    - i want to start selling things
    - should i start a business
    - i want to become an entrepreneur
    - i just started a business
    - i need business advice
    - i want to start my own business
    - i'm planning to open a small shop
  replies:
    - Exciting! Keep it small enough that a mistake won't sink you. What would you be selling?
    - Good for you. It all begins with one paying customer. What's the idea?
    - I like it. Test before you spend much. What do you have in mind?
  followUp:
    unsure:
      - Listen for what people near you complain about or travel far to buy. That's usually where the business is.
    other:
      - text: Could be something in that. Has anyone offered to pay for it yet?
        suggestions: [Yes, Not yet]
        followUp:
          yes:
            - That's the best sign there is. Write down every cost from day one. The course on starting a small business will help with the rest.
          no:
            - Then that's step one. Try to get five orders before you buy much stock.

- id: business.ideas
  repeatable: true
  patterns:
    - what business can i start
    - give me a business idea
    - what business can i do with little money
    - which business is profitable
    - what can i sell
    - small business ideas
    - what business can a student do
    - which business i fit do
    - i need a side hustle idea
    - best business with low investment
    - what sells fast
    - business ideas from home
    - what side business can a teacher do
    - suggest a business for me
  replies:
    - Services need the least money. Tutoring, hair, laundry or repairs can start with what you already know.
    - Look at what people near you buy every day and walk too far for. Bring it closer.
    - Try taking orders first and buying afterwards, with snacks or second hand clothes, say. Nothing's left on your hands.
    - Buy something in bulk and sell it in the small sizes people can afford. Test with one bag before you buy ten.

- id: business.slow
  patterns:
    - business is slow
    - i have no customers
    - sales are down
    - market is dull today
    - nobody is buying
    - market no move
    - i haven't sold anything today
    - my shop is empty
    - business is bad
    - customers are not coming
    - my business is not growing
    - sales have been poor this month
    - my goods aren't selling
    - business is not going well
    - market is so dry today
    - there are no sales today
    - business has been really slow lately
    - nobody came to my shop
    - no customer since morning
    - no sales since yesterday
  replies:
    - text: Quiet days are hard on the nerves. Is it slow for the sellers around you too?
      suggestions: [Yes, Just me]
    - text: I'm sorry, that's worrying when the bills keep coming. Are others nearby finding the same?
      suggestions: [Yes, Just me]
    - That's discouraging. Is it the same for everyone in your line?
  followUp:
    choices:
      - keywords: [me, only]
        replies:
          - Then ask two old customers, kindly, what changed. It may be one fixable thing.
    yes:
      - text: Then it's the season more than you. Have you got your regulars' numbers?
        followUp:
          yes:
            - Send a friendly note about one good item. And go easy on restocking until it picks up.
          no:
            - Start collecting them, with their permission. On quiet days you can go to them.
    no:
      - Then ask two old customers, kindly, what changed. It may be one fixable thing.
    unsure:
      - Have a walk round and see what's moving. Meanwhile, bundle slow goods with popular ones to free some cash.
    other:
      - Have a walk round and see what's moving. Meanwhile, bundle slow goods with popular ones to free some cash.

- id: business.good
  negatedIntent: business.slow
  patterns:
    - business is good
    - sales were great today
    - i sold out today
    - my business is growing
    - market move well today
    - i got a big order
    - i made a good profit
    - i made my first sale
    - i got a new client
    - business is booming
    - i had lots of customers today
    - i won a contract
    - i opened my new shop
    - a customer praised my work
  replies:
    - That's what all the early mornings are for. Well done!
    - Wonderful! Work out what went right so you can do it on purpose.
    - Love to hear it. Put some back in, put some aside, and have a small treat.

- id: business.customers
  repeatable: true
  patterns:
    - how do i get more customers
    - how can i increase sales
    - how do i advertise my business
    - how do i grow my business
    - marketing tips for my shop
    - how to attract buyers
    - how do i promote my products
    - how do i keep customers coming back
    - how i go take get customers
    - how can i sell more
    - i need more clients
    - how do i market with no money
    - how do i make my shop popular
    - how to build my brand
    - how do i get people to buy from me
    - how can i convince customers to buy
    - how do i make more sales in my shop
  replies:
    - Start with the customers you've got. Ask each happy one to bring a friend, and thank them when they do.
    - Post one clear photo with the price on your status each day. People hate having to ask.
    - Remember names and what people bought. Being known is a reason to walk past three other shops.
    - Be known for one thing, like the freshest or the fastest. The Marketing foundations course here goes further.

- id: business.pricing
  patterns:
    - how do i price my goods
    - how much should i charge
    - am i charging too little
    - customers say my prices are too high
    - should i raise my prices
    - how do i set a price
    - customers always bargain
    - how do i calculate my selling price
    - should i give discounts
    - people price my goods too low
    - what markup should i use
    - i'm afraid to increase my price
    - everyone wants a discount
    - friends want my goods for free
    - should i increase the price of my bread
    - what price should i sell at
    - how do i price my products
  replies:
    - Know your true cost first, with transport, packaging and your time in it. That gives you a floor you never go below.
    - Price from what it'll cost to restock, then check what others charge. If nobody ever grumbles, you may be too cheap.
    - Decide your lowest price before anyone asks. Adding a small extra often costs you less than a discount.

- id: business.credit
  patterns:
    - customers owe me money
    - my customer refuses to pay
    - should i sell on credit
    - people buy on credit and don't pay
    - how do i collect debts from customers
    - my client hasn't paid
    - too many debtors in my shop
    - customer never pay me
    - how do i say no to credit
    - credit is killing my business
    - my invoice is overdue
    - customers keep asking for udhar
    - a client is dodging my calls
    - how do i chase payment
  replies:
    - Credit is your money sitting in someone else's pocket. Write each debt down with a date, and remind people politely on the day.
    - It's awkward, but asking for your own money isn't rude. Part payment now is better than a promise of all of it.
    - A simple rule helps, like no new credit until the old is cleared. A rule feels less personal than a no.

- id: business.rudeCustomer
  patterns:
    - a customer was rude to me
    - i had a difficult customer
    - a customer shouted at me
    - customers are so annoying
    - a client complained
    - how do i handle an angry customer
    - a customer wants a refund
    - i got a bad review
    - customer wahala too much
    - a customer insulted me today
    - my client keeps changing their mind
    - a buyer returned my goods
    - a customer wasted my time
    - i'm tired of dealing with customers
  replies:
    - Some customers cost more than they pay. Hear them out, fix what's fair, and don't take the rest home.
    - Keeping your face polite through that is real work. The other customers notice, you know.
    - Ugh. Ask calmly what would put it right. It's often less than you fear.

- id: business.records
  patterns:
    - how do i keep business records
    - i don't know if i'm making profit
    - how do i track my sales
    - i mix business money with personal money
    - where does my business money go
    - how do i do my accounts
    - i need to keep my books
    - i keep eating my capital
    - how do i manage cash flow
    - should i pay myself a salary
    - i sell a lot but have no money
    - how do i track expenses in my shop
    - my accounts don't balance
    - i don't keep records
  replies:
    - One notebook will do. Write all money in and all money out each day, and check it against the cash at closing.
    - Keep two purses, one for the business and one for you, and pay yourself a fixed amount. Things get clear very quickly.
    - Sales can look healthy while small costs eat the profit. Record everything for a week. The Bookkeeping basics course here shows how.

- id: business.capital
  patterns:
    - i need capital for my business
    - how do i get funding
    - should i take a loan for my business
    - i have no money to start a business
    - where can i get a grant
    - i need investors
    - i no get capital
    - how do i raise money for my shop
    - i need money to restock
    - i want to expand but have no funds
    - can i start without capital
    - should i borrow to buy stock
    - how do i get a business loan
    - i need startup money
  replies:
    - Money's the usual wall. Try the smallest version first, or take deposits on orders. A few months of records makes any lender friendlier.
    - Savings groups, cooperatives and supplier credit are often gentler than quick loans. Borrow only what a bad month could repay.
    - Work out exactly how much you need and what it would earn. And be wary of any grant that asks for a fee first.

- id: business.loss
  patterns:
    - my business is failing
    - i made a loss
    - my business collapsed
    - i'm losing money in my shop
    - i had to close my business
    - my goods got spoiled
    - my stock expired
    - i lost my capital
    - business don spoil
    - my goods were damaged
    - should i close my shop
    - my startup failed
    - i ran at a loss this month
    - my shop got flooded
  replies:
    - I'm so sorry. That's your sweat as well as your money. When you can face it, write down what's left and what's owed.
    - That really hurts. Plenty of good traders have a story like this behind them. Don't borrow in a hurry to cover it.
    - What a blow. Give yourself a day, then go through the numbers with someone you trust before deciding anything.

- id: business.competition
  patterns:
    - i have too many competitors
    - someone opened a shop next to mine
    - my competitor is cheaper
    - they copied my business
    - everyone sells the same thing as me
    - how do i beat the competition
    - my customers went to another shop
    - how do i stand out from other sellers
    - a rival is stealing my customers
    - big stores are taking my sales
    - another seller is undercutting me
    - competition is tough
    - should i match their prices
    - the market is saturated
  replies:
    - That's unsettling, but it does prove people want what you sell. Win on service, since a price war bleeds everyone.
    - Go and see what they do badly, then be excellent at that. Opening earlier or delivering can be enough.
    - They can copy your goods, but hardly the way you treat people. Look after your regulars first.

- id: business.supplier
  patterns:
    - my supplier disappointed me
    - my supplier raised prices
    - my goods haven't arrived
    - how do i find a good supplier
    - the wholesaler sent the wrong items
    - my delivery is late
    - i got fake goods from my supplier
    - where can i buy wholesale
    - my supplier is unreliable
    - cost of goods has gone up
    - how do i negotiate with suppliers
    - i'm going to buy stock
    - i need a new distributor
    - my supplier cheated me
  replies:
    - So much rests on a supplier. Always have a second one, and check the goods before you pay in full.
    - Ask other traders who they trust, and try anyone new with a small order. Keep every receipt.
    - Compare three suppliers now and then, transport included. It keeps your usual one honest.

- id: business.staff
  patterns:
    - my worker is stealing from me
    - should i hire someone
    - my staff are lazy
    - how do i manage employees
    - my apprentice is not serious
    - my sales girl doesn't come on time
    - i need to hire an assistant
    - how do i motivate my staff
    - my employee quit
    - i can't trust my workers
    - i have to fire someone
    - my business partner is difficult
    - how do i be a good manager
    - how do i lead a team
  replies:
    - People are the hardest part of any business. Put what you expect in plain words, and check the results together regularly.
    - Clear duties, fair pay on time and records that two people see prevent most trouble.
    - Praise in public and correct in private, with facts in hand. The course here on managing people has more.

- id: business.online
  patterns:
    - how do i sell online
    - i want to sell on whatsapp
    - i sell on instagram
    - i have an online store
    - how do i take good product photos
    - nobody buys from my posts
    - how do i get orders online
    - i want to take my business online
    - tips for selling on facebook
    - i run an online business
    - how do i handle deliveries
    - people view my status but don't buy
    - should my shop be on social media
    - how do i write a product advert
  replies:
    - Daylight, a plain background and the price in the caption do most of the work. Then reply fast.
    - Online, people are buying trust. Show real customers' words, and confirm payment in your own account before sending anything.
    - Start where your customers already chat, and post a little every day. The course on selling online with a phone is made for this.

- id: business.atShop
  patterns:
    - i am at my shop
    - i'm in the market selling
    - i just opened the shop
    - i'm waiting for customers
    - i dey shop
    - i am minding the store
    - i'm attending to customers
    - i'm at my stall
    - i am arranging my goods
    - i'm about to close the shop
    - i dey market
    - i'm counting today's sales
    - i am helping in my mum's shop
    - i'm taking stock
  replies:
    - text: Ah, shop life. How's trade today?
      suggestions: [Good, Slow]
    - Customers first, I can wait. How are sales?
    - May everyone bring exact change. How's business today?
  followUp:
    choices:
      - keywords: [good, great, fine, busy, well]
        replies:
          - That's what we like. Long may it continue.
      - keywords: [slow, bad, dull, quiet]
        replies:
          - Those days drag. It's a good moment to tidy the display or message a regular.
    other:
      - Well, I hope the next customer's a big one.

- id: business.farming
  patterns:
    - i am a farmer
    - i have a farm
    - i keep poultry
    - i grow maize and cassava
    - i'm going to the farm
    - i rear goats
    - i want to start farming
    - it's planting season
    - we are harvesting
    - i have a fish pond
    - i work on a farm
    - i grow rice
    - my family are farmers
    - i grew up on a farm
  replies:
    - Everyone else's dinner starts with work like that. What's the hardest part of farming, would you say?
    - Farming takes patience and a strong back. What do you find toughest about it?
    - That's real work, with the weather for a boss. What's the biggest challenge?
  followUp:
    choices:
      - keywords: [rain, weather, drought, water]
        replies:
          - And it's the one thing you can't bargain with. I hope the season's kind.
    other:
      - People who only see the market have no idea. I hope this season pays you back well.

- id: business.startNamed
  patterns:
    - i want to open a barbing salon
    - i want to open a restaurant
    - i want to start a clothing business
    - how do i start a poultry business
    - i want to start a bakery
    - i'm thinking of selling food
    - i want to open a provision store
    - i plan to start a catering business
    - i want to start a laundry service
    - i want to open a tea stall
    - how do i start a pos business
    - i want to sell shoes
    - i'd like to open a boutique
    - i want to start a tutoring business
    - i want to open a cafe
  replies:
    - There's always room for a good one. Have you talked to anyone who already does it?
    - That could work well. Try it on a tiny scale before you pay any rent. Do you know anyone in that line?
    - I like that you've got something definite in mind. Have you had a chat with someone in the trade?
  followUp:
    yes:
      - text: Good. Have you added up what it would cost to begin?
        followUp:
          yes:
            - Then add a cushion for surprises, and go and find your first five customers.
          no:
            - That's the next job. The Starting a small business course here will walk you through it.
    no:
      - Find one outside your area, so you're no threat, and ask what they wish they'd known. Better still, help them for a week.
