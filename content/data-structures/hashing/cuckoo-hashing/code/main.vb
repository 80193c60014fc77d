' Haszowanie kukułcze: każdy klucz leży w jednej z dwóch komórek.
' Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
' Wyjście: TAK lub NIE dla każdego wyszukiwania.
Option Strict On

Imports System
Imports System.Linq

Class CuckooHashSet
    Private Const InitialTableLength As Integer = 8
    Private Const MaxLoadFactor As Double = 0.4
    Private Const MaxEvictions As Integer = 100
    Private Const KeyBytes As Integer = 8

    ' Każda z dwóch funkcji ma osobną tabelę dla każdego bajtu klucza.
    Private ReadOnly _byteHashes(2 * KeyBytes - 1, 255) As Integer
    ' Pierwsze m komórek to tablica 0, następne m to tablica 1.
    Private _cells As Long?()
    Private _m As Integer
    Private _size As Integer
    Private _randomState As Long

    ' Ziarno jest liczbą od 1 do 2^31 - 2.
    Public Sub New(seed As Integer)
        _randomState = seed
        ResetTables(InitialTableLength)
    End Sub

    Public Function Contains(key As Long) As Boolean
        Return FindIndex(key) <> -1
    End Function

    Public Sub Insert(key As Long)
        If Contains(key) Then
            Return
        End If
        _size += 1
        If _size > MaxLoadFactor * _cells.Length Then
            RehashKeys(2 * _m, key)
            Return
        End If
        Dim evicted As Long? = PlaceKey(key)
        If evicted.HasValue Then
            RehashKeys(_m, evicted.Value)
        End If
    End Sub

    Public Sub Remove(key As Long)
        Dim index As Integer = FindIndex(key)
        If index <> -1 Then
            _cells(index) = Nothing
            _size -= 1
        End If
    End Sub

    Private Sub ResetTables(m As Integer)
        _m = m
        ReDim _cells(2 * m - 1)
        For row As Integer = 0 To 2 * KeyBytes - 1
            For column As Integer = 0 To 255
                _randomState = _randomState * 48271 Mod Integer.MaxValue
                _byteHashes(row, column) = CInt(_randomState)
            Next
        Next
    End Sub

    Private Function GetIndex(side As Integer, key As Long) As Integer
        Dim hash As Integer = 0
        For i As Integer = 0 To KeyBytes - 1
            hash = hash Xor _byteHashes(side * KeyBytes + i, CInt(key And &HFF))
            key >>= 8
        Next
        Return side * _m + hash Mod _m
    End Function

    Private Function FindIndex(key As Long) As Integer
        For side As Integer = 0 To 1
            Dim index As Integer = GetIndex(side, key)
            If _cells(index).HasValue AndAlso _cells(index).Value = key Then
                Return index
            End If
        Next
        Return -1
    End Function

    ' Zwraca klucz, który został bez miejsca, albo Nothing.
    Private Function PlaceKey(key As Long) As Long?
        For turn As Integer = 0 To MaxEvictions - 1
            Dim index As Integer = GetIndex(turn Mod 2, key)
            Dim evicted As Long? = _cells(index)
            _cells(index) = key
            If Not evicted.HasValue Then
                Return Nothing
            End If
            key = evicted.Value
        Next
        Return key
    End Function

    Private Sub RehashKeys(m As Integer, extraKey As Long)
        Dim keys As Long() = _cells.OfType(Of Long)().Append(extraKey).ToArray()
        Do
            ResetTables(m)
        Loop While keys.Any(Function(key) PlaceKey(key).HasValue)
    End Sub
End Class

Module Program
    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim keys As New CuckooHashSet(seed:=123456789)
        For i As Integer = 1 To Integer.Parse(tokens(0))
            Dim command As String = tokens(2 * i - 1)
            Dim key As Long = Long.Parse(tokens(2 * i))
            Select Case command
                Case "+"
                    keys.Insert(key)
                Case "-"
                    keys.Remove(key)
                Case "?"
                    Console.WriteLine(If(keys.Contains(key), "TAK", "NIE"))
            End Select
        Next
    End Sub
End Module
