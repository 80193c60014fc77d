// Odwrotność modulo: znajduje takie x, że a * x przystaje do 1 modulo m.
// Wejście: liczba zapytań, a potem pary liczb a i m.
// Wyjście: dla każdej pary odwrotność od 0 do m - 1 albo BRAK.
program Main;

{$mode objfpc}{$H+}

const
  NoInverse = -1;

function ModularInverse(A, M: Int64): Int64;
var
  R, S, X, Y, Quotient, Remainder, Coefficient: Int64;
begin
  R := M;
  S := (A mod M + M) mod M;
  X := 0;
  Y := 1;
  // Modulo M iloczyn A * X przystaje do R, natomiast A * Y do S.
  while S <> 0 do
  begin
    Quotient := R div S;
    Remainder := R - Quotient * S;
    Coefficient := X - Quotient * Y;
    R := S;
    S := Remainder;
    X := Y;
    Y := Coefficient;
  end;
  // W R został NWD liczb A i M.
  if R = 1 then
    Result := (X + M) mod M
  else
    Result := NoInverse;
end;

var
  QueryCount, I: Integer;
  A, M, Inverse: Int64;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(A, M);
    Inverse := ModularInverse(A, M);
    if Inverse = NoInverse then
      WriteLn('BRAK')
    else
      WriteLn(Inverse);
  end;
end.
