' Programowanie dynamiczne po cyfrach: liczby od a do b o sumie cyfr s.
' Wejście: q, a potem q zapytań a b s k, w których 0 <= a <= b < 10^18.
' Wyjście: ile jest takich liczb i która stoi na miejscu k (lub BRAK).
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

NotInheritable Class DigitSumTable
    Private Const MaxDigits As Integer = 18
    Private Const MaxSum As Integer = 9 * MaxDigits

    Private ReadOnly counts(MaxDigits, MaxSum) As Long

    Public Sub New()
        counts(0, 0) = 1
        For length As Integer = 1 To MaxDigits
            For sum As Integer = 0 To MaxSum
                For digit As Integer = 0 To 9
                    counts(length, sum) += GetCount(length - 1, sum - digit)
                Next
            Next
        Next
    End Sub

    Public Function CountBelow(limit As Long, sum As Integer) As Long
        Dim digits As String = limit.ToString()
        Dim length As Integer = digits.Length
        Dim count As Long = 0
        For Each character As Char In digits
            Dim limitDigit As Integer = CInt(Char.GetNumericValue(character))
            length -= 1
            ' Po cyfrze mniejszej niż w granicy dalsze mogą być dowolne.
            For digit As Integer = 0 To limitDigit - 1
                count += GetCount(length, sum - digit)
            Next
            sum -= limitDigit
        Next
        Return count
    End Function

    ' Liczba o numerze rank, liczonym od zera, musi istnieć.
    Public Function FindByRank(rank As Long, sum As Integer) As Long
        Dim number As Long = 0
        For length As Integer = MaxDigits - 1 To 0 Step -1
            ' Pomijamy całe bloki liczb mniejszych od szukanej.
            Dim digit As Integer = 0
            While rank >= GetCount(length, sum - digit)
                rank -= GetCount(length, sum - digit)
                digit += 1
            End While
            number = 10 * number + digit
            sum -= digit
        Next
        Return number
    End Function

    ' Zwraca liczbę ciągów cyfr o danej długości i sumie.
    Private Function GetCount(length As Integer, sum As Integer) As Long
        Return If(0 <= sum AndAlso sum <= MaxSum, counts(length, sum), 0L)
    End Function
End Class

Module Program
    Sub Main()
        Dim table As New DigitSumTable()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim queryCount As Integer = Integer.Parse(tokens.Dequeue())
        For i As Integer = 1 To queryCount
            Dim a As Long = Long.Parse(tokens.Dequeue())
            Dim b As Long = Long.Parse(tokens.Dequeue())
            Dim s As Integer = Integer.Parse(tokens.Dequeue())
            Dim k As Long = Long.Parse(tokens.Dequeue())
            Dim skipped As Long = table.CountBelow(a, s)
            Dim count As Long = table.CountBelow(b + 1, s) - skipped
            If k <= count Then
                Dim number As Long = table.FindByRank(skipped + k - 1, s)
                Console.WriteLine($"{count} {number}")
            Else
                Console.WriteLine($"{count} BRAK")
            End If
        Next
    End Sub
End Module
