# Problem Józefa Flawiusza: rozstrzyga wyliczankę do k w kręgu n osób.
# Wejście: dodatnie liczby n i k.
# Wyjście: numer zwycięzcy, a pod nim kolejność opuszczania kręgu.

def find_josephus_survivor(n, k)
  # Mniejszy krąg zaczyna się k miejsc za początkiem większego.
  survivor_index = (2..n).reduce(0) { |index, size| (index + k) % size }
  survivor_index + 1
end

def find_josephus_order(n, k)
  circle = (1..n).to_a
  order = []
  index = 0
  until circle.empty?
    # Osoba zaczynająca też się liczy, stąd przesunięcie o k - 1.
    index = (index + k - 1) % circle.size
    order << circle.delete_at(index)
  end
  order
end

def main
  n, k = $stdin.read.split.map(&:to_i)
  puts find_josephus_survivor(n, k)
  puts find_josephus_order(n, k).join(' ')
end

main if __FILE__ == $PROGRAM_NAME
