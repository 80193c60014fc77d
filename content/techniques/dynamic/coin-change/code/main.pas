// Wydawanie reszty metodą dynamiczną: najmniej monet o danej sumie.
// Wejście: n i kwota, a potem n dodatnich nominałów.
// Wyjście: liczba monet, a pod nią ich nominały, albo samo -1.
program Main;

{$mode objfpc}{$H+}

type
  TIntegers = array of Integer;

// Wpisuje wydane monety do Change. Zwraca False, gdy kwoty nie da się wydać.
function MakeChange(const Coins: array of Integer; Amount: Integer;
  out Change: TIntegers): Boolean;
var
  Fewest: TIntegers = nil;
  LastCoin: TIntegers = nil;
  Unreachable, Coin, Remaining, X, I: Integer;
begin
  Change := nil;
  // Tylu monet nie ma żaden zestaw, więc ta liczba zastępuje nieskończoność.
  Unreachable := Amount + 1;
  SetLength(Fewest, Amount + 1);
  SetLength(LastCoin, Amount + 1);
  for X := 1 to Amount do
  begin
    Fewest[X] := Unreachable;
    for Coin in Coins do
      if (Coin <= X) and (Fewest[X - Coin] + 1 < Fewest[X]) then
      begin
        Fewest[X] := Fewest[X - Coin] + 1;
        LastCoin[X] := Coin;
      end;
  end;
  if Fewest[Amount] = Unreachable then
    Exit(False);

  SetLength(Change, Fewest[Amount]);
  Remaining := Amount;
  // Zapisany nominał prowadzi do kwoty, która wymaga o monetę mniej.
  for I := 0 to High(Change) do
  begin
    Change[I] := LastCoin[Remaining];
    Dec(Remaining, Change[I]);
  end;
  Result := True;
end;

var
  Coins, Change: TIntegers;
  Count, Amount, I: Integer;
begin
  Read(Count, Amount);
  SetLength(Coins, Count);
  for I := 0 to Count - 1 do
    Read(Coins[I]);

  if MakeChange(Coins, Amount, Change) then
  begin
    WriteLn(Length(Change));
    for I := 0 to High(Change) do
    begin
      if I > 0 then
        Write(' ');
      Write(Change[I]);
    end;
    WriteLn;
  end
  else
    WriteLn(-1);
end.
