// Wybór zajęć: najliczniejszy zbiór rozłącznych przedziałów [początek, koniec).
// Wejście: n, a potem n par „początek koniec”.
// Wyjście: liczba wybranych zajęć, a pod nią ich przedziały.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections, Generics.Defaults, Math;

type
  TActivity = record
    StartTime, EndTime: Integer;
  end;
  TActivities = array of TActivity;
  TActivityComparer = specialize TComparer<TActivity>;
  TActivityArrayHelper = specialize TArrayHelper<TActivity>;

function CompareEnds(constref A, B: TActivity): Integer;
begin
  Result := CompareValue(A.EndTime, B.EndTime);
end;

// Bez tasowania biblioteczne Sort bywa kwadratowe, na przykład dla dwóch
// sklejonych ciągów rosnących.
procedure ShuffleActivities(var Activities: TActivities);
var
  Saved: TActivity;
  I, J: Integer;
begin
  for I := High(Activities) downto 1 do
  begin
    J := Random(I + 1);
    Saved := Activities[I];
    Activities[I] := Activities[J];
    Activities[J] := Saved;
  end;
end;

function SelectActivities(const Activities: TActivities): TActivities;
var
  Sorted: TActivities;
  Activity: TActivity;
  SelectedCount, LastEnd: Integer;
begin
  // Najwcześniejszy koniec zostawia najwięcej czasu następnym zajęciom.
  Sorted := Copy(Activities);
  ShuffleActivities(Sorted);
  TActivityArrayHelper.Sort(Sorted, TActivityComparer.Construct(@CompareEnds));
  Result := nil;
  SetLength(Result, Length(Sorted));
  SelectedCount := 0;
  LastEnd := Low(Integer);
  for Activity in Sorted do
    // Równość jest dozwolona: koniec nie należy do przedziału.
    if Activity.StartTime >= LastEnd then
    begin
      Result[SelectedCount] := Activity;
      Inc(SelectedCount);
      LastEnd := Activity.EndTime;
    end;
  SetLength(Result, SelectedCount);
end;

var
  Activities, Selected: TActivities;
  Activity: TActivity;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Activities, Count);
  for I := 0 to Count - 1 do
    Read(Activities[I].StartTime, Activities[I].EndTime);

  Selected := SelectActivities(Activities);

  WriteLn(Length(Selected));
  for Activity in Selected do
    WriteLn(Activity.StartTime, ' ', Activity.EndTime);
end.
