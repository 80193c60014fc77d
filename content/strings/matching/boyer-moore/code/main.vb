' Algorytm Boyera-Moore'a z regułami złego znaku, dobrego sufiksu i Galila.
' Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
' Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Function ComputeZFunction(text As Char()) As Integer()
        Dim n As Integer = text.Length
        Dim z(n - 1) As Integer
        z(0) = n
        Dim left As Integer = 0
        Dim right As Integer = 0
        For i As Integer = 1 To n - 1
            If i < right Then
                z(i) = Math.Min(z(i - left), right - i)
            End If
            While i + z(i) < n AndAlso text(z(i)) = text(i + z(i))
                z(i) += 1
            End While
            If i + z(i) > right Then
                left = i
                right = i + z(i)
            End If
        Next
        Return z
    End Function

    ' Element k to skok po dopasowaniu k ostatnich znaków wzorca.
    Function ComputeSuffixShifts(pattern As String) As Integer()
        Dim m As Integer = pattern.Length
        Dim z As Integer() = ComputeZFunction(pattern.Reverse().ToArray())
        Dim shifts(m) As Integer
        shifts(0) = m
        ' Skoki, po których pod dobrym sufiksem zostaje początek wzorca.
        For k As Integer = 1 To m
            Dim isBorder As Boolean = k < m AndAlso z(m - k) = k
            shifts(k) = If(isBorder, m - k, shifts(k - 1))
        Next
        ' Skoki do pełnej kopii sufiksu; krótsze nadpisują dłuższe.
        For shift As Integer = m - 1 To 1 Step -1
            shifts(z(shift)) = shift
        Next
        Return shifts
    End Function

    Function SearchBoyerMoore(
        text As String, pattern As String
    ) As List(Of Integer)
        Dim m As Integer = pattern.Length
        Dim lastIndex As New Dictionary(Of Char, Integer)
        For j As Integer = 0 To m - 1
            lastIndex(pattern(j)) = j
        Next
        Dim suffixShifts As Integer() = ComputeSuffixShifts(pattern)
        Dim period As Integer = suffixShifts(m)

        Dim positions As New List(Of Integer)
        Dim start As Integer = 0
        Dim knownLength As Integer = 0
        While start + m <= text.Length
            Dim j As Integer = m - 1
            While j >= knownLength AndAlso pattern(j) = text(start + j)
                j -= 1
            End While
            If j < knownLength Then
                positions.Add(start)
                start += period
                ' Po skoku o okres początek wzorca pasuje bez sprawdzania.
                knownLength = m - period
            Else
                Dim symbolShift As Integer =
                    j - lastIndex.GetValueOrDefault(text(start + j), -1)
                start += Math.Max(symbolShift, suffixShifts(m - 1 - j))
                knownLength = 0
            End If
        End While
        Return positions
    End Function

    Sub Main()
        Dim text As String = Console.ReadLine()
        Dim pattern As String = Console.ReadLine()

        Dim positions As List(Of Integer) = SearchBoyerMoore(text, pattern)

        Console.WriteLine(positions.Count)
        Console.WriteLine(String.Join(" ", positions))
    End Sub
End Module
