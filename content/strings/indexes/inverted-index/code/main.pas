// Indeks odwrócony: znajduje dokumenty ze wszystkimi słowami zapytania.
// Wejście: n i n dokumentów, q i q niepustych zapytań, po jednym w wierszu.
// Wyjście: dla każdego zapytania liczba dokumentów i ich numery od zera.
program Main;

{$mode objfpc}{$H+}

uses
  Classes, SysUtils, Types, Generics.Collections;

type
  // Rosnące numery dokumentów.
  TPostings = specialize TList<Integer>;
  TPostingsMap = specialize TObjectDictionary<string, TPostings>;

  TInvertedIndex = class
  private
    FPostings: TPostingsMap;
    FDocumentCount: Integer;
  public
    constructor Create;
    destructor Destroy; override;
    procedure AddDocument(const Words: TStringArray);
    function FindDocuments(const Words: TStringArray): TIntegerDynArray;
  end;

constructor TInvertedIndex.Create;
begin
  FPostings := TPostingsMap.Create([doOwnsValues]);
end;

destructor TInvertedIndex.Destroy;
begin
  FPostings.Free;
  inherited Destroy;
end;

procedure TInvertedIndex.AddDocument(const Words: TStringArray);
var
  Term: string;
  Ids: TPostings;
begin
  for Term in Words do
  begin
    if not FPostings.TryGetValue(Term, Ids) then
    begin
      Ids := TPostings.Create;
      FPostings.Add(Term, Ids);
    end;
    // Bieżący numer może stać tylko na końcu listy.
    if (Ids.Count = 0) or (Ids.Last <> FDocumentCount) then
      Ids.Add(FDocumentCount);
  end;
  Inc(FDocumentCount);
end;

// Zostawia w A tylko te numery, które są też w B.
procedure IntersectLists(var A: TIntegerDynArray; B: TPostings);
var
  I, J, CommonCount: Integer;
begin
  CommonCount := 0;
  I := 0;
  J := 0;
  while (I < Length(A)) and (J < B.Count) do
    if A[I] = B[J] then
    begin
      A[CommonCount] := A[I];
      Inc(CommonCount);
      Inc(I);
      Inc(J);
    end
    else if A[I] < B[J] then
      Inc(I)
    else
      Inc(J);
  SetLength(A, CommonCount);
end;

function CompareCounts(A, B: Pointer): Integer;
begin
  Result := TPostings(A).Count - TPostings(B).Count;
end;

function TInvertedIndex.FindDocuments(
  const Words: TStringArray): TIntegerDynArray;
var
  Lists: TFPList;
  Term: string;
  I: Integer;
begin
  for Term in Words do
    if not FPostings.ContainsKey(Term) then
      Exit(nil);
  Lists := TFPList.Create;
  for Term in Words do
    Lists.Add(FPostings[Term]);
  // Najkrótsza lista ogranicza długość każdego wyniku pośredniego.
  Lists.Sort(@CompareCounts);
  Result := TPostings(Lists[0]).ToArray;
  for I := 1 to Lists.Count - 1 do
    IntersectLists(Result, TPostings(Lists[I]));
  Lists.Free;
end;

function ReadWords: TStringArray;
var
  Line: string;
begin
  ReadLn(Line);
  Result := Line.Split([' '], TStringSplitOptions.ExcludeEmpty);
end;

var
  Index: TInvertedIndex;
  Ids: TIntegerDynArray;
  N, Q, I, Id: Integer;
begin
  Index := TInvertedIndex.Create;
  ReadLn(N);
  for I := 1 to N do
    Index.AddDocument(ReadWords);
  ReadLn(Q);
  for I := 1 to Q do
  begin
    Ids := Index.FindDocuments(ReadWords);
    Write(Length(Ids));
    for Id in Ids do
      Write(' ', Id);
    WriteLn;
  end;
  Index.Free;
end.
