' Timsort: porządkuje liczby całkowite niemalejąco.
' Wejście: n, a potem n liczb.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Module Program
    Private Const MinMerge As Integer = 64
    Private Const MinGallop As Integer = 7

    Private Class Run
        Public Property Start As Integer
        Public Property Length As Integer
    End Class

    Sub Timsort(values As Integer())
        Dim minRun As Integer = values.Length
        While minRun >= MinMerge
            minRun = (minRun + 1) \ 2
        End While
        Dim runs As New List(Of Run)()
        Dim start As Integer = 0
        While start < values.Length
            Dim nextRun As Run = BuildRun(values, start, minRun)
            runs.Add(nextRun)
            start += nextRun.Length
            BalanceStack(values, runs)
        End While
        While runs.Count > 1
            MergeRuns(values, runs, runs.Count - 2)
        End While
    End Sub

    Private Function BuildRun(values As Integer(), start As Integer,
                              minRun As Integer) As Run
        Dim maxIndex As Integer = values.Length - 1
        Dim last As Integer = start
        If last < maxIndex AndAlso values(last + 1) < values(last) Then
            ' Tylko serię ściśle malejącą da się odwrócić stabilnie.
            While last < maxIndex AndAlso values(last + 1) < values(last)
                last += 1
            End While
            Array.Reverse(values, start, last - start + 1)
        Else
            While last < maxIndex AndAlso values(last + 1) >= values(last)
                last += 1
            End While
        End If
        ' Zbyt krótką serię wydłużamy przez wstawianie binarne.
        While last < maxIndex AndAlso last - start + 1 < minRun
            last += 1
            Dim key As Integer = values(last)
            Dim index As Integer =
                FindBoundary(values, start, last, key, skipEqual:=True)
            Array.Copy(values, index, values, index + 1, last - index)
            values(index) = key
        End While
        Return New Run With {.Start = start, .Length = last - start + 1}
    End Function

    Private Sub BalanceStack(values As Integer(), runs As List(Of Run))
        While runs.Count > 1
            Dim top As Integer = runs.Count - 1
            If IsTooShort(runs, top - 2) OrElse IsTooShort(runs, top - 3) Then
                ' Środkową serię scalamy z krótszą sąsiadką.
                Dim isLeftShorter As Boolean =
                    runs(top - 2).Length < runs(top).Length
                MergeRuns(values, runs, If(isLeftShorter, top - 2, top - 1))
            ElseIf runs(top - 1).Length <= runs(top).Length Then
                MergeRuns(values, runs, top - 1)
            Else
                Exit While
            End If
        End While
    End Sub

    ' Seria ma być dłuższa niż dwie następne razem.
    Private Function IsTooShort(runs As List(Of Run), i As Integer) As Boolean
        Return i >= 0 AndAlso
            runs(i).Length <= runs(i + 1).Length + runs(i + 2).Length
    End Function

    Private Sub MergeRuns(values As Integer(), runs As List(Of Run),
                          index As Integer)
        Dim left As Run = runs(index)
        Dim right As Run = runs(index + 1)
        MergeRanges(values, left.Start, right.Start, right.Start + right.Length)
        left.Length += right.Length
        runs.RemoveAt(index + 1)
    End Sub

    Private Sub MergeRanges(values As Integer(), start As Integer,
                            middle As Integer, endIndex As Integer)
        Dim buffer(middle - start - 1) As Integer
        Array.Copy(values, start, buffer, 0, buffer.Length)
        Dim i As Integer = 0
        Dim j As Integer = middle
        Dim k As Integer = start
        Dim leftWins As Integer = 0
        Dim rightWins As Integer = 0
        While i < buffer.Length AndAlso j < endIndex
            If buffer(i) <= values(j) Then
                leftWins += 1
                rightWins = 0
                Dim blockEnd As Integer = i + 1
                If leftWins >= MinGallop Then
                    blockEnd = FindBlockEnd(buffer, blockEnd, buffer.Length,
                                            values(j), skipEqual:=True)
                End If
                Array.Copy(buffer, i, values, k, blockEnd - i)
                k += blockEnd - i
                i = blockEnd
            Else
                rightWins += 1
                leftWins = 0
                Dim blockEnd As Integer = j + 1
                If rightWins >= MinGallop Then
                    blockEnd = FindBlockEnd(values, blockEnd, endIndex,
                                            buffer(i), skipEqual:=False)
                End If
                Array.Copy(values, j, values, k, blockEnd - j)
                k += blockEnd - j
                j = blockEnd
            End If
        End While
        Array.Copy(buffer, i, values, k, buffer.Length - i)
    End Sub

    ' Galop: coraz dłuższe skoki zawężają zakres wyszukiwania binarnego.
    Private Function FindBlockEnd(values As Integer(), low As Integer,
                                  high As Integer, key As Integer,
                                  skipEqual As Boolean) As Integer
        Dim stepSize As Integer = 1
        While stepSize <= high - low
            Dim probe As Integer = low + stepSize - 1
            If Not PrecedesKey(values(probe), key, skipEqual) Then
                high = probe
                Exit While
            End If
            low = probe + 1
            stepSize *= 2
        End While
        Return FindBoundary(values, low, high, key, skipEqual)
    End Function

    ' Mija elementy mniejsze od key, a przy skipEqual też równe.
    Private Function FindBoundary(values As Integer(), low As Integer,
                                  high As Integer, key As Integer,
                                  skipEqual As Boolean) As Integer
        While low < high
            Dim middle As Integer = low + (high - low) \ 2
            If PrecedesKey(values(middle), key, skipEqual) Then
                low = middle + 1
            Else
                high = middle
            End If
        End While
        Return low
    End Function

    Private Function PrecedesKey(value As Integer, key As Integer,
                                 skipEqual As Boolean) As Boolean
        Return If(skipEqual, value <= key, value < key)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(i + 1))
        Next

        Timsort(values)

        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module
