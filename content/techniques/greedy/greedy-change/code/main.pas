// Zachłanne wydawanie reszty: zawsze największy nominał, który się mieści.
// Wejście: n (co najmniej 1) i kwota, a potem n różnych dodatnich nominałów.
// Wyjście: liczba monet i wiersze „nominał sztuki” albo BRAK.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections;

type
  TIntegers = array of Integer;
  TIntegerArrayHelper = specialize TArrayHelper<Integer>;
  TCoinGroup = record
    Denomination, Count: Integer;
  end;
  TChange = array of TCoinGroup;

// Bez tasowania biblioteczne Sort bywa kwadratowe, na przykład dla dwóch
// sklejonych ciągów rosnących.
procedure ShuffleDenominations(var Denominations: TIntegers);
var
  Saved, I, J: Integer;
begin
  for I := High(Denominations) downto 1 do
  begin
    J := Random(I + 1);
    Saved := Denominations[I];
    Denominations[I] := Denominations[J];
    Denominations[J] := Saved;
  end;
end;

// Zwraca False, gdy metoda utknie, choć inny zestaw monet może istnieć.
function MakeGreedyChange(const Denominations: TIntegers; Amount: Integer;
  out Change: TChange): Boolean;
var
  Ascending: TIntegers;
  Group: TCoinGroup;
  Remaining, I: Integer;
begin
  Ascending := Copy(Denominations);
  ShuffleDenominations(Ascending);
  TIntegerArrayHelper.Sort(Ascending);
  Change := nil;
  Remaining := Amount;
  for I := High(Ascending) downto 0 do
  begin
    Group.Denomination := Ascending[I];
    // Jedno dzielenie zastępuje wielokrotne odejmowanie tej samej monety.
    Group.Count := Remaining div Group.Denomination;
    Remaining := Remaining mod Group.Denomination;
    if Group.Count > 0 then
      Insert(Group, Change, Length(Change));
  end;
  Result := Remaining = 0;
end;

procedure PrintChange(const Change: TChange);
var
  Group: TCoinGroup;
  CoinCount: Integer;
begin
  CoinCount := 0;
  for Group in Change do
    Inc(CoinCount, Group.Count);
  WriteLn(CoinCount);
  for Group in Change do
    WriteLn(Group.Denomination, ' ', Group.Count);
end;

var
  Denominations: TIntegers;
  Change: TChange;
  N, Amount, I: Integer;
begin
  Read(N, Amount);
  SetLength(Denominations, N);
  for I := 0 to N - 1 do
    Read(Denominations[I]);

  if MakeGreedyChange(Denominations, Amount, Change) then
    PrintChange(Change)
  else
    WriteLn('BRAK');
end.
