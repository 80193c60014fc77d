# Sito Eratostenesa: wyznacza wszystkie liczby pierwsze od 2 do n.
# Wejście: nieujemna liczba całkowita n.
# Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.

def sieve_of_eratosthenes(n)
  is_prime = Array.new(n + 1) { |i| i >= 2 }
  (2..Integer.sqrt(n)).each do |p|
    next unless is_prime[p]

    # Wielokrotności poniżej p * p są już wykreślone.
    (p * p).step(n, p) { |multiple| is_prime[multiple] = false }
  end
  (2..n).select { |i| is_prime[i] }
end

def main
  primes = sieve_of_eratosthenes($stdin.read.to_i)
  puts primes.size
  puts primes.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
