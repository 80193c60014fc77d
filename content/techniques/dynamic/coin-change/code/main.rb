# Wydawanie reszty metodą dynamiczną: najmniej monet o danej sumie.
# Wejście: n i kwota, a potem n dodatnich nominałów.
# Wyjście: liczba monet, a pod nią ich nominały, albo samo -1.

# Zwraca wydane monety albo nil, gdy kwoty nie da się wydać.
def make_change(coins, amount)
  fewest = Array.new(amount + 1, Float::INFINITY)
  last_coin = Array.new(amount + 1)
  fewest[0] = 0
  (1..amount).each do |x|
    coins.each do |coin|
      next unless coin <= x && fewest[x - coin] + 1 < fewest[x]

      fewest[x] = fewest[x - coin] + 1
      last_coin[x] = coin
    end
  end
  return nil if fewest[amount].infinite?

  change = []
  remaining = amount
  # Zapisany nominał prowadzi do kwoty, która wymaga o monetę mniej.
  while remaining.positive?
    change << last_coin[remaining]
    remaining -= change.last
  end
  change
end

def main
  count, amount, *numbers = $stdin.read.split.map(&:to_i)
  change = make_change(numbers.first(count), amount)
  if change
    puts change.size
    puts change.join(' ')
  else
    puts(-1)
  end
end

main if __FILE__ == $PROGRAM_NAME
