// Sito Eratostenesa: wyznacza wszystkie liczby pierwsze od 2 do n.
// Wejście: nieujemna liczba całkowita n.
// Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
program Main;

{$mode objfpc}{$H+}

type
  TIntegers = array of Integer;

function SieveOfEratosthenes(N: Integer): TIntegers;
var
  IsPrime: array of Boolean;
  I, P, Multiple, PrimeCount: Integer;
begin
  SetLength(IsPrime, N + 1);
  for I := 2 to N do
    IsPrime[I] := True;
  P := 2;
  while P * P <= N do
  begin
    if IsPrime[P] then
    begin
      // Wielokrotności poniżej P * P są już wykreślone.
      Multiple := P * P;
      while Multiple <= N do
      begin
        IsPrime[Multiple] := False;
        Inc(Multiple, P);
      end;
    end;
    Inc(P);
  end;

  Result := nil;
  SetLength(Result, N);
  PrimeCount := 0;
  for I := 2 to N do
    if IsPrime[I] then
    begin
      Result[PrimeCount] := I;
      Inc(PrimeCount);
    end;
  SetLength(Result, PrimeCount);
end;

var
  N, I: Integer;
  Primes: TIntegers;
begin
  Read(N);
  Primes := SieveOfEratosthenes(N);
  WriteLn(Length(Primes));
  for I := 0 to High(Primes) do
  begin
    if I > 0 then
      Write(' ');
    Write(Primes[I]);
  end;
  WriteLn;
end.
