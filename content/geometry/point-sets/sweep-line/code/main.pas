// Zamiatanie: liczy przecięcia odcinków poziomych z pionowymi.
// Wejście: n, a potem n odcinków x1 y1 x2 y2.
// Wyjście: liczba par (poziomy, pionowy), które mają punkt wspólny.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections, Generics.Defaults, Math;

type
  TIntegers = array of Integer;
  TSegment = record
    X1, Y1, X2, Y2: Integer;
  end;
  TSegments = array of TSegment;
  // Ta kolejność przy równych x sprawia, że liczą się też końce odcinków.
  TEventKind = (ekInsert, ekQuery, ekRemove);
  TEvent = record
    X: Integer;
    Kind: TEventKind;
    Low, High: Integer;
  end;
  TEvents = specialize TList<TEvent>;
  TEventComparer = specialize TComparer<TEvent>;
  TRanks = specialize TDictionary<Integer, Integer>;

// Tablica Sums to drzewo potęgowe; komórka 0 pozostaje pusta.
procedure AddValue(var Sums: TIntegers; Index, Delta: Integer);
begin
  Inc(Index);
  while Index < Length(Sums) do
  begin
    Inc(Sums[Index], Delta);
    Inc(Index, Index and -Index);
  end;
end;

function SumPrefix(const Sums: TIntegers; Count: Integer): Integer;
begin
  Result := 0;
  while Count > 0 do
  begin
    Inc(Result, Sums[Count]);
    Dec(Count, Count and -Count);
  end;
end;

function CreateEvent(X: Integer; Kind: TEventKind; const S: TSegment): TEvent;
begin
  Result.X := X;
  Result.Kind := Kind;
  Result.Low := Min(S.Y1, S.Y2);
  Result.High := Max(S.Y1, S.Y2);
end;

function CompareEvents(constref A, B: TEvent): Integer;
begin
  Result := CompareValue(A.X, B.X);
  if Result = 0 then
    Result := Ord(A.Kind) - Ord(B.Kind);
end;

function CreateEvents(const Segments: TSegments): TEvents;
var
  Segment: TSegment;
begin
  Result := TEvents.Create;
  for Segment in Segments do
    if Segment.X1 = Segment.X2 then
      Result.Add(CreateEvent(Segment.X1, ekQuery, Segment))
    else
    begin
      Result.Add(CreateEvent(Min(Segment.X1, Segment.X2), ekInsert, Segment));
      Result.Add(CreateEvent(Max(Segment.X1, Segment.X2), ekRemove, Segment));
    end;
  Result.Sort(TEventComparer.Construct(@CompareEvents));
end;

// Kompresja współrzędnych: różne y dostają rosnąco numery od 0.
function CompressHeights(const Segments: TSegments): TRanks;
var
  Heights: TIntegers = nil;
  I, Y: Integer;
begin
  SetLength(Heights, 2 * Length(Segments));
  for I := 0 to High(Segments) do
  begin
    Heights[2 * I] := Segments[I].Y1;
    Heights[2 * I + 1] := Segments[I].Y2;
  end;
  if Length(Heights) > 0 then
    specialize TArrayHelper<Integer>.Sort(Heights);
  Result := TRanks.Create;
  for Y in Heights do
    if not Result.ContainsKey(Y) then
      Result.Add(Y, Result.Count);
end;

// Bez tasowania biblioteczne Sort bywa kwadratowe, na przykład dla dwóch
// sklejonych ciągów rosnących.
function ShuffleSegments(const Segments: TSegments): TSegments;
var
  Saved: TSegment;
  I, J: Integer;
begin
  Result := Copy(Segments);
  for I := High(Result) downto 1 do
  begin
    J := Random(I + 1);
    Saved := Result[I];
    Result[I] := Result[J];
    Result[J] := Saved;
  end;
end;

function CountIntersections(const Segments: TSegments): Int64;
var
  Shuffled: TSegments;
  Events: TEvents;
  Event: TEvent;
  Ranks: TRanks;
  Active: TIntegers = nil;
begin
  Shuffled := ShuffleSegments(Segments);
  Events := CreateEvents(Shuffled);
  Ranks := CompressHeights(Shuffled);
  SetLength(Active, Ranks.Count + 1);
  Result := 0;
  for Event in Events do
    case Event.Kind of
      ekInsert:
        AddValue(Active, Ranks[Event.Low], 1);
      ekQuery:
        Inc(Result, SumPrefix(Active, Ranks[Event.High] + 1) -
          SumPrefix(Active, Ranks[Event.Low]));
      ekRemove:
        AddValue(Active, Ranks[Event.Low], -1);
    end;
  Ranks.Free;
  Events.Free;
end;

var
  Segments: TSegments = nil;
  N, I: Integer;
begin
  Read(N);
  SetLength(Segments, N);
  for I := 0 to N - 1 do
    Read(Segments[I].X1, Segments[I].Y1, Segments[I].X2, Segments[I].Y2);
  WriteLn(CountIntersections(Segments));
end.
