// Metoda podziału i ograniczeń: dyskretny problem plecakowy.
// Wejście: n i udźwig, a potem n par: waga i wartość.
// Wyjście: największa wartość, a pod nią numery wziętych przedmiotów.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections, Generics.Defaults, Math;

type
  TItem = record
    Id: Integer;
    Weight, Value: Int64;
  end;
  TItems = array of TItem;
  TItemArrays = specialize TArrayHelper<TItem>;
  TItemComparer = specialize TComparer<TItem>;
  TFlags = array of Boolean;
  TSolution = record
    Value: Int64;
    IsTaken: TFlags;
  end;

function CompareByDensity(constref A, B: TItem): Integer;
begin
  Result := CompareValue(B.Value * A.Weight, A.Value * B.Weight);
end;

// Dopełnia plecak zachłannie, pozwalając przeciąć ostatni przedmiot.
function ComputeBound(const Items: TItems; Start: Integer;
  Capacity, Value: Int64): Int64;
var
  I: Integer;
begin
  Result := Value;
  for I := Start to High(Items) do
  begin
    if Items[I].Weight > Capacity then
      Exit(Result + Capacity * Items[I].Value div Items[I].Weight);
    Dec(Capacity, Items[I].Weight);
    Inc(Result, Items[I].Value);
  end;
end;

function BranchAndBound(const Items: TItems; MaxWeight: Int64): TSolution;
var
  Sorted: TItems;
  IsTaken: TFlags;
  Best: TSolution;

  procedure VisitNode(I: Integer; Capacity, Value: Int64);
  begin
    if Value > Best.Value then
    begin
      Best.Value := Value;
      Best.IsTaken := Copy(IsTaken);
    end;
    // Ten warunek kończy też rekurencję po ostatnim przedmiocie.
    if ComputeBound(Sorted, I, Capacity, Value) <= Best.Value then
      Exit;
    if Sorted[I].Weight <= Capacity then
    begin
      IsTaken[Sorted[I].Id] := True;
      VisitNode(I + 1, Capacity - Sorted[I].Weight, Value + Sorted[I].Value);
      IsTaken[Sorted[I].Id] := False;
    end;
    VisitNode(I + 1, Capacity, Value);
  end;

begin
  Sorted := Copy(Items);
  // Ograniczenie jest poprawne tylko dla tej kolejności.
  TItemArrays.Sort(Sorted, TItemComparer.Construct(@CompareByDensity));
  SetLength(IsTaken, Length(Items));
  Best.Value := 0;
  Best.IsTaken := Copy(IsTaken);
  VisitNode(0, MaxWeight, 0);
  Result := Best;
end;

var
  Items: TItems;
  Best: TSolution;
  MaxWeight: Int64;
  N, Id: Integer;
  Separator: string = '';
begin
  Read(N, MaxWeight);
  SetLength(Items, N);
  for Id := 0 to N - 1 do
  begin
    Items[Id].Id := Id;
    Read(Items[Id].Weight, Items[Id].Value);
  end;

  Best := BranchAndBound(Items, MaxWeight);

  WriteLn(Best.Value);
  for Id := 0 to N - 1 do
    if Best.IsTaken[Id] then
    begin
      Write(Separator, Id);
      Separator := ' ';
    end;
  WriteLn;
end.
