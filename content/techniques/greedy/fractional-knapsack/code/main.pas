// Ciągły problem plecakowy: najcenniejszy ładunek z podzielnych towarów.
// Wejście: n i udźwig, a potem n par „waga wartość” (wagi dodatnie).
// Wyjście: wartość ładunku, a pod nią zabrane ilości kolejnych towarów.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections, Generics.Defaults, Math;

type
  TItem = record
    Index: Integer;
    Weight, Value: Int64;
  end;
  TItems = array of TItem;
  TItemComparer = specialize TComparer<TItem>;
  TItemArrayHelper = specialize TArrayHelper<TItem>;
  TKnapsack = record
    TotalValue: Double;
    Amounts: array of Int64;
  end;

// Wyższa cena jednostkowa idzie pierwsza. Mnożenie na krzyż jest dokładne.
function CompareUnitPrices(constref A, B: TItem): Integer;
begin
  Result := CompareValue(B.Value * A.Weight, A.Value * B.Weight);
end;

// Bez tasowania biblioteczne Sort bywa kwadratowe, na przykład dla dwóch
// sklejonych ciągów rosnących.
procedure ShuffleItems(var Items: TItems);
var
  Saved: TItem;
  I, J: Integer;
begin
  for I := High(Items) downto 1 do
  begin
    J := Random(I + 1);
    Saved := Items[I];
    Items[I] := Items[J];
    Items[J] := Saved;
  end;
end;

// Ilość każdego towaru trafia do Amounts na pozycję z jego pola Index.
function FillFractionalKnapsack(const Items: TItems;
  Capacity: Int64): TKnapsack;
var
  Sorted: TItems;
  Item: TItem;
  Remaining, Amount: Int64;
begin
  Sorted := Copy(Items);
  ShuffleItems(Sorted);
  TItemArrayHelper.Sort(Sorted, TItemComparer.Construct(@CompareUnitPrices));
  Result := Default(TKnapsack);
  SetLength(Result.Amounts, Length(Items));
  Remaining := Capacity;
  for Item in Sorted do
  begin
    // Pierwszy za ciężki towar dopełnia plecak, a dalsze dostają zero.
    Amount := Min(Item.Weight, Remaining);
    Result.Amounts[Item.Index] := Amount;
    Result.TotalValue := Result.TotalValue + Item.Value * Amount / Item.Weight;
    Dec(Remaining, Amount);
  end;
end;

var
  Items: TItems;
  Knapsack: TKnapsack;
  Capacity: Int64;
  Count, I: Integer;
begin
  Read(Count, Capacity);
  SetLength(Items, Count);
  for I := 0 to Count - 1 do
  begin
    Items[I].Index := I;
    Read(Items[I].Weight, Items[I].Value);
  end;

  Knapsack := FillFractionalKnapsack(Items, Capacity);

  WriteLn(Knapsack.TotalValue:0:4);
  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Knapsack.Amounts[I]);
  end;
  WriteLn;
end.
