# Dzielniki liczby: znajduje je parami, próbując tylko do pierwiastka.
# Wejście: liczba całkowita n od 1 do 10^12.
# Wyjście: dzielniki rosnąco, a pod nimi ich liczba i suma.

def find_divisors(n)
  divisors = (1..Integer.sqrt(n)).select { |d| (n % d).zero? }
  # Pierwiastek tworzy parę sam ze sobą, więc bierzemy go raz.
  cofactors = divisors.filter_map { |d| n / d if d * d != n }
  # Duże dzielniki pojawiały się malejąco.
  divisors + cofactors.reverse
end

def main
  divisors = find_divisors($stdin.read.to_i)
  puts divisors.join(' ')
  puts "#{divisors.size} #{divisors.sum}"
end

main if __FILE__ == $PROGRAM_NAME
