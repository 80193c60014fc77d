' Adresowanie otwarte z haszowaniem podwójnym: zbiór liczb całkowitych.
' Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
' Wyjście: TAK lub NIE dla każdego wyszukiwania.
Option Strict On

Imports System

Class OpenAddressingSet
    ' Nowe komórki dostają pierwszy z tych stanów.
    Private Enum CellState
        Empty
        Occupied
        Tombstone
    End Enum

    Private Structure Cell
        Public State As CellState
        Public Key As Long
    End Structure

    Private Const MinCapacity As Integer = 11

    Private _cells(MinCapacity - 1) As Cell
    Private _size As Integer
    Private _usedCount As Integer ' klucze razem z nagrobkami

    Public Function Contains(key As Long) As Boolean
        Return FindIndex(key) <> -1
    End Function

    Public Sub Insert(key As Long)
        If Contains(key) Then
            Return
        End If
        PlaceKey(key)
        _size += 1
        If 2 * _usedCount > _cells.Length Then
            RebuildTable()
        End If
    End Sub

    Public Sub Remove(key As Long)
        Dim index As Integer = FindIndex(key)
        If index <> -1 Then
            _cells(index).State = CellState.Tombstone
            _size -= 1
        End If
    End Sub

    ' Rozmiar jest liczbą pierwszą, więc każdy krok obchodzi całą tablicę.
    Private Function GetNextIndex(index As Integer, key As Long) As Integer
        Dim stepLength As Integer = 1 + GetRemainder(key, _cells.Length - 1)
        Return (index + stepLength) Mod _cells.Length
    End Function

    Private Function FindIndex(key As Long) As Integer
        ' Pętla się skończy, bo ponad połowa komórek jest pusta.
        Dim index As Integer = GetRemainder(key, _cells.Length)
        While _cells(index).State <> CellState.Empty
            Dim cell As Cell = _cells(index)
            If cell.State = CellState.Occupied AndAlso cell.Key = key Then
                Return index
            End If
            index = GetNextIndex(index, key)
        End While
        Return -1
    End Function

    Private Sub PlaceKey(key As Long)
        Dim index As Integer = GetRemainder(key, _cells.Length)
        While _cells(index).State = CellState.Occupied
            index = GetNextIndex(index, key)
        End While
        If _cells(index).State = CellState.Empty Then
            _usedCount += 1
        End If
        _cells(index) = New Cell With {.State = CellState.Occupied, .Key = key}
    End Sub

    Private Sub RebuildTable()
        Dim capacity As Integer = Math.Max(MinCapacity, 4 * _size)
        Do Until IsPrime(capacity)
            capacity += 1
        Loop
        Dim oldCells As Cell() = _cells
        _cells = New Cell(capacity - 1) {}
        _usedCount = 0
        For Each cell As Cell In oldCells
            If cell.State = CellState.Occupied Then
                PlaceKey(cell.Key)
            End If
        Next
    End Sub

    ' Wynik jest nieujemny także dla ujemnego klucza.
    Private Shared Function GetRemainder(
        key As Long, modulus As Integer
    ) As Integer
        Return CInt((key Mod modulus + modulus) Mod modulus)
    End Function

    Private Shared Function IsPrime(number As Integer) As Boolean
        For divisor As Integer = 2 To CInt(Math.Floor(Math.Sqrt(number)))
            If number Mod divisor = 0 Then
                Return False
            End If
        Next
        Return number >= 2
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim keys As New OpenAddressingSet()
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
