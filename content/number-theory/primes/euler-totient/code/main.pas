// Funkcja Eulera: zlicza liczby od 1 do n względnie pierwsze z n.
// Wejście: q i m, a potem q liczb.
// Wyjście: wartości dla tych liczb, a pod nimi wartości dla 1, ..., m.
program Main;

{$mode objfpc}{$H+}

type
  TTotients = array of Integer;

function ComputeTotient(N: Int64): Int64;
var
  P: Int64;
begin
  Result := N;
  P := 2;
  while P * P <= N do
  begin
    if N mod P = 0 then
    begin
      // Czynnik P zmniejsza wynik raz, niezależnie od wykładnika.
      Dec(Result, Result div P);
      while N mod P = 0 do
        N := N div P;
    end;
    Inc(P);
  end;
  // W N mógł zostać jeszcze jeden czynnik pierwszy.
  if N > 1 then
    Dec(Result, Result div N);
end;

function SieveTotients(Limit: Integer): TTotients;
var
  I, P, Multiple: Integer;
begin
  Result := nil;
  SetLength(Result, Limit + 1);
  for I := 1 to Limit do
    Result[I] := I;
  for P := 2 to Limit do
    // Nietknięta komórka oznacza, że P jest liczbą pierwszą.
    if Result[P] = P then
      for I := 1 to Limit div P do
      begin
        Multiple := I * P;
        Dec(Result[Multiple], Result[Multiple] div P);
      end;
end;

var
  QueryCount, Limit, I: Integer;
  N: Int64;
  Totients: TTotients;
begin
  Read(QueryCount, Limit);
  for I := 1 to QueryCount do
  begin
    Read(N);
    if I > 1 then
      Write(' ');
    Write(ComputeTotient(N));
  end;
  WriteLn;

  Totients := SieveTotients(Limit);
  for I := 1 to Limit - 1 do
    Write(Totients[I], ' ');
  WriteLn(Totients[Limit]);
end.
