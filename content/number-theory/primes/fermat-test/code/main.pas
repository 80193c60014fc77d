// Test Fermata: szuka losowej podstawy, która dowodzi złożoności liczby.
// Wejście: q, a potem q liczb od 1 do 10^18.
// Wyjście: dla każdej liczby TAK (prawdopodobnie pierwsza) albo NIE.
program Main;

{$mode objfpc}{$H+}

// Iloczyn A * B może nie zmieścić się w 64 bitach. Mnożymy więc A przez
// kolejne cyfry ósemkowe B: wyniki pośrednie są mniejsze od 8 * N.
function MultiplyMod(A, B, N: Int64): Int64;
begin
  Result := 0;
  while B > 0 do
  begin
    Result := (Result + A * (B mod 8)) mod N;
    A := A * 8 mod N;
    B := B div 8;
  end;
end;

function PowerMod(Base, Exponent, N: Int64): Int64;
begin
  Result := 1;
  while Exponent > 0 do
  begin
    if Odd(Exponent) then
      Result := MultiplyMod(Result, Base, N);
    Base := MultiplyMod(Base, Base, N);
    Exponent := Exponent div 2;
  end;
end;

// Liczba Carmichaela może przejść wszystkie próby, choć jest złożona.
function FermatTest(N: Int64; TrialCount, Seed: Integer): Boolean;
var
  State, Base: Int64;
  Trial: Integer;
begin
  if N < 4 then
    Exit(N > 1);
  State := Seed;
  for Trial := 1 to TrialCount do
  begin
    // Generator MINSTD wybiera podstawę od 2 do N - 2.
    State := State * 48271 mod 2147483647;
    Base := 2 + State mod (N - 3);
    if PowerMod(Base, N - 1, N) <> 1 then
      Exit(False);
  end;
  Result := True;
end;

const
  TrialCount = 20;
  Seed = 12345;

var
  QueryCount, I: Integer;
  N: Int64;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(N);
    if FermatTest(N, TrialCount, Seed) then
      WriteLn('TAK')
    else
      WriteLn('NIE');
  end;
end.
