# Test Fermata: szuka losowej podstawy, która dowodzi złożoności liczby.
# Wejście: q, a potem q liczb od 1 do 10^18.
# Wyjście: dla każdej liczby TAK (prawdopodobnie pierwsza) albo NIE.

TRIAL_COUNT = 20
SEED = 12_345

# Liczba Carmichaela może przejść wszystkie próby, choć jest złożona.
def fermat_test?(n, trial_count, seed)
  return n > 1 if n < 4

  state = seed
  trial_count.times do
    # Generator MINSTD wybiera podstawę od 2 do n - 2.
    state = state * 48_271 % 2_147_483_647
    base = 2 + state % (n - 3)
    return false if base.pow(n - 1, n) != 1
  end
  true
end

def main
  _query_count, *numbers = $stdin.read.split.map(&:to_i)
  numbers.each do |n|
    puts fermat_test?(n, TRIAL_COUNT, SEED) ? 'TAK' : 'NIE'
  end
end

main if __FILE__ == $PROGRAM_NAME
